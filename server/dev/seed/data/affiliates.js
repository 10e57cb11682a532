// The fictional union's councils and locals. Its cities are fictional too.

/** Columns: number, name, city, area code. */
export const COUNCIL_ROWS = [
  ['3', 'Great Lakes District Council', 'Lakeshore, IL 60000', '312'],
  ['12', 'Northeast District Council', 'Port Alden, MA 02000', '617'],
  ['33', 'Pacific Southwest District Council', 'San Telmo, CA 90000', '213'],
];

/** By council number. Columns: number, name, city, area code, member count. */
export const LOCAL_ROWS_BY_COUNCIL = {
  3: [
    ['9', 'Canal District Tunnel Workers', 'Lockhaven, IL 60100', '708', 420],
    ['17', 'Metro Heavy and Highway Laborers', 'Fort Marlow, MI 48100', '313', 2240],
    ['75', 'Prairie Pipeline Workers', 'Tallgrass, IL 61700', '309', 380],
    ['88', 'Riverbend Concrete Workers', 'Riverbend, IN 46300', '219', 510],
    ['131', 'North Shore Mason Tenders', 'Birch Harbor, WI 53000', '414', 290],
    ['214', 'Lakeshore Building Laborers', 'Lakeshore, IL 60000', '312', 750],
    ['305', 'Iron Range Construction Workers', 'Taconite Falls, MN 55700', '218', 415],
    ['412', 'Erie Basin Demolition Workers', 'Point Perry, OH 44000', '216', 335],
    ['502', 'Tri-County Road Builders', 'Three Forks, OH 43400', '419', 560],
    ['560', 'Dune Country Utility Workers', 'Sable Dunes, MI 49400', '616', 245],
    ['593', 'Fox Valley Scaffold Builders', 'Millrace, WI 54900', '920', 180],
    ['773', 'Twin Rivers Bridge Workers', 'Twin Rivers, MN 55000', '651', 470],
    ['1035', 'Calumet Asphalt Pavers', 'East Slip, IN 46400', '219', 310],
    ['1271', 'Upper Peninsula General Laborers', 'Copper Bay, MI 49800', '906', 95],
  ],
  12: [
    ['4', 'Harborside Building Wreckers', 'Port Alden, MA 02000', '617', 640],
    ['10', 'Old Colony Hod Carriers', 'Winslow Neck, MA 02300', '508', 355],
    ['33', 'Empire Excavators and Drillers', 'New Corlear, NY 10400', '718', 1480],
    ['66', 'Sound Shore Cement Masons', 'Oyster Point, CT 06400', '203', 430],
    ['147', 'Granite State Quarry Workers', 'Ledgeford, NH 03300', '603', 160],
    ['190', 'Mohawk Valley Highway Laborers', 'Van Alst, NY 12000', '518', 525],
    ['271', 'Narragansett Dock Builders', 'Gull Harbor, RI 02800', '401', 275],
    ['327', 'Down East Construction Laborers', 'Spruce Landing, ME 04400', '207', 140],
    ['472', 'Garden State Heavy Construction Workers', 'Meadow Junction, NJ 07100', '973', 890],
    ['621', 'Southern Tier Pipeline Workers', 'Chemung Mills, NY 14800', '607', 220],
    ['754', 'Keystone Plasterers and Tenders', 'Penn Furnace, PA 19000', '215', 465],
    [
      '1058',
      'Allegheny Asbestos, Lead and Hazardous Waste Workers',
      'Coke Run, PA 15000',
      '412',
      305,
    ],
    ['1298', 'Island Road and Sewer Builders', 'South Inlet, NY 11700', '631', 395],
  ],
  33: [
    ['7', 'Bay Cities Foundation Workers', 'Punta Alta, CA 94500', '510', 720],
    ['52', 'Mission Valley Building Laborers', 'Las Campanas, CA 92000', '619', 585],
    ['89', 'High Desert Solar Construction Workers', 'Yucca Wells, CA 92300', '760', 340],
    ['169', 'Sierra Tunnel and Dam Workers', 'Silver Grade, NV 89400', '775', 230],
    ['220', 'Central Valley Canal Builders', 'Tule Crossing, CA 93600', '559', 410],
    ['300', 'Southland General Laborers', 'San Telmo, CA 90000', '213', 1650],
    ['383', 'Sonoran Highway Workers', 'Agua Clara, AZ 85200', '602', 545],
    ['585', 'Channel Coast Masonry Workers', 'Puerto Sereno, CA 93000', '805', 265],
    ['652', 'Citrus Belt Concrete Finishers', 'Valencia Grove, CA 92600', '714', 480],
    ['872', 'Silver State Resort Builders', 'Vista Roja, NV 89000', '702', 610],
    ['942', 'Wasatch Industrial Laborers', 'Canyon Gate, UT 84000', '801', 270],
    ['1184', 'Inland Paving and Striping Workers', 'Arroyo Hondo, CA 92500', '951', 295],
    ['1414', 'Río Grande Gunite Workers', 'Los Álamos del Río, NM 87000', '505', 120],
  ],
};

export const STREET_NAMES = [
  'Foundry Street',
  'Union Avenue',
  'Commerce Drive',
  'Canal Street',
  'Industrial Parkway',
  'Depot Road',
  'Market Street',
  'Quarry Road',
];
