export const LOCALITIES = [
  'Ratnapura, Sri Lanka',
  'Mogok, Myanmar',
  'Ilakaka, Madagascar',
  'Merelani, Tanzania',
  'Tunduru, Tanzania',
  'Araçuaí, Minas Gerais, Brazil',
  'Erongo, Namibia',
  'Shigar, Gilgit-Baltistan, Pakistan',
  'Nuristan, Afghanistan',
  'Luc Yen, Vietnam',
  'Chanthaburi, Thailand',
  'Montepuez, Mozambique',
  'Querétaro, Mexico',
  'Pala, California, United States',
  'Anakie, Queensland, Australia',
  'Mont Saint-Hilaire, Québec, Canada',
];

export const SOURCES = [
  'A mineral show',
  'A mixed parcel',
  'Traded at the club',
  'An old collection, with its label',
  'Cut from rough bought at the source',
];

export const OBSERVATIONS = [
  '',
  'Eye clean.',
  'A small feather near the girdle.',
  'Fine needles in two directions under the loupe.',
  'The polish is worn, so the shadow edge is faint. Worth repolishing.',
  'Color zoning shows in immersion. Inert under long-wave and short-wave UV.',
  'A healed fracture and a cloud of pinpoints off center. Keep it out of the ultrasonic cleaner.',
];

export const PLACES = ['Cabinet A, tray', 'Cabinet B, tray', 'Safe, box', 'Parcel drawer', 'Case'];
