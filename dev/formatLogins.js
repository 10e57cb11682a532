function describeAccount({ role, localNumber, active }) {
  const scope = localNumber ? `Local ${localNumber}` : 'the International';
  return `${active ? '' : 'inactive '}${role}, ${scope}`;
}

/** Returns the entries of accounts.json as a text table. */
export function formatLogins(accounts) {
  const emailWidth = Math.max(...Object.values(accounts).map(({ email }) => email.length));
  const rows = Object.values(accounts).map(
    account =>
      `  ${account.email.padEnd(emailWidth)}  ${account.password}  ${describeAccount(account)}`,
  );
  return ['Test logins:', ...rows].join('\n');
}
