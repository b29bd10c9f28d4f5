/** The app's motif, a brilliant seen from the side, as an SVG path in a box of 140 by 120. */
export const GEM_OUTLINE =
  'M36 8H104L134 42L70 116L6 42ZM6 42H134M36 8L46 42L70 8L94 42L104 8M46 42L70 116L94 42';
