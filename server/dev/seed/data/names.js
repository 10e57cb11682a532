function splitNames(text) {
  return text.split(/,\s+/);
}

/** First and last names that commonly occur together, with each group's share of the membership. */
export const WEIGHTED_NAME_GROUPS = [
  {
    weight: 52,
    value: {
      firstNames: splitNames(`Aaron, Amanda, Andre, Angela, Anthony, Ashley, Brandon, Brian, Calvin,
        Carol, Cody, Curtis, D’Andre, Daniel, Darnell, David, Denise, Derek, Donna, Dwayne, Eric,
        Erin, Frank, Gary, Grace, Greg, Heather, Imani, Isaiah, Jamal, James, Jason, Jennifer, John,
        Joseph, Karen, Keisha, Keith, Kevin, Kyle, Laura, Linda, Malik, Mary Beth, Matthew, Megan,
        Michael, Nathan, Nicole, Patrick, Paul, Robert, Ryan, Sarah, Scott, Sean, Steven, Tanya,
        Terrence, Thomas, Travis, Tyler, Vincent, Walter, William, Zachary`),
      lastNames: splitNames(`Adams, Allen, Anderson, Bailey, Baker, Banks, Bennett, Brooks, Brown,
        Burke, Campbell, Carter, Clark, Coleman, Collins, Cooper, D’Amico, D'Angelo, Davis, DeLuca,
        Dixon, Doyle, Edwards, Esposito, Evans, Fischer, Fitzgerald, Foster, Freeman, Gallagher,
        Graham, Green, Griffin, Hall, Hansen, Harris, Hayes, Henderson, Hoffman, Hughes, Ingram,
        Jackson, Jefferson, Jenkins, Johnson, Jones, Kelly, King, Larson, Lewis, Lindström,
        MacDonald, McCarthy, McKinney, Miller, Mitchell, Moore, Müller, Murphy, Nelson, O’Connor,
        O'Donnell, O’Neill, Olson, Parker, Peterson, Powell, Quinn, Richardson, Robinson, Russo,
        Schmidt, Simmons, Smith, Smith-Hayes, Sørensen, St. Clair, Stewart, Sullivan, Taylor,
        Thompson, Turner, Underwood, Van der Berg, Van Dyke, Wagner, Walker, Washington, White,
        Williams, Wilson, Wright, Young, Zimmerman`),
    },
  },
  {
    weight: 30,
    value: {
      firstNames: splitNames(`Adriana, Alejandro, Andrés, Ángel, Beatriz, Camila, Carlos, César,
        Diego, Eduardo, Ernesto, Fernando, Gabriela, Guadalupe, Héctor, Inés, Javier, Jesús, Jorge,
        José Luis, Juan, Lucía, Luis, Manuel, Miguel, Óscar, Pedro, Rafael, Ramón, Raúl, Sofía,
        Verónica, Víctor, Yolanda`),
      lastNames: splitNames(`Acosta, Aguilar, Álvarez, Castillo, Chávez, de la Cruz, Delgado, Díaz,
        Domínguez, Espinoza, Flores, García, García López, Gómez, González, Gutiérrez, Hernández,
        Herrera, Ibáñez, Jiménez, López, Medina, Mendoza, Morales, Muñoz, Núñez, Ortiz, Peña, Pérez,
        Ramírez, Reyes, Rivera, Rivera-Soto, Rodríguez, Ruiz, Sánchez, Torres, Vargas, Vázquez`),
    },
  },
  {
    weight: 5,
    value: {
      firstNames: splitNames('Agnieszka, Ewa, Jakub, Krzysztof, Łukasz, Paweł, Piotr, Tomasz'),
      lastNames: splitNames(
        'Bąk, Kaczmarek, Kowalczyk, Król, Mazur, Nowak, Wójcik, Woźniak, Zając',
      ),
    },
  },
  {
    weight: 4,
    value: {
      firstNames: splitNames('Amélie, Benoît, Chloé, Étienne, François, Jean-Luc, Noël, Renée'),
      lastNames: splitNames(`Bélanger, Côté, Gagnon, Jean-Baptiste, L’Heureux, Lévesque, Pelletier,
        Pierre-Louis, Thériault`),
    },
  },
  {
    weight: 3,
    value: {
      firstNames: splitNames('António, Conceição, Fátima, João, Nuno, Paulo, Sérgio, Tiago'),
      lastNames: splitNames('Araújo, da Costa, dos Santos, Ferreira, Gonçalves, Medeiros, Simões'),
    },
  },
  {
    weight: 3,
    value: {
      firstNames: splitNames('Amy, Andrew, Đức, Henry, Jenny, Linh, Minh, Peter, Tony'),
      lastNames: splitNames('Chen, Đặng, Huang, Lê, Li, Nguyen, Nguyễn, Park, Phạm, Wong, Xiong'),
    },
  },
  {
    weight: 3,
    value: {
      firstNames: splitNames('Ahmed, Amina, Fatima, Hassan, Ibrahim, Layla, Omar, Samir, Yusuf'),
      lastNames: splitNames(
        'Abdi, Al-Amin, Diallo, El-Sayed, Haddad, Khan, N’Diaye, Rahman, Traoré',
      ),
    },
  },
];
