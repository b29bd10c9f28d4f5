// Match % in exact fractions, each a [numerator, denominator] of BigInts. It shares no app code.

function exact(number) {
  const [whole, decimals = ''] = String(number).split('.');
  return [BigInt(whole + decimals), BigInt(`1${'0'.repeat(decimals.length)}`)];
}

const plus = ([a, b], [c, d]) => [a * d + c * b, b * d];
const minus = (x, [c, d]) => plus(x, [-c, d]);
const times = ([a, b], [c, d]) => [a * c, b * d];
const over = (x, [c, d]) => times(x, [d, c]);
const largest = (...all) => all.reduce((x, y) => (minus(x, y)[0] > 0 ? x : y));

const TOLERANCES = { ri: 0.02, birefringence: 0.01, sg: 0.1 };

export function exactMatchPct(readings, mineral) {
  const terms = [];
  for (const [key, tolerance] of Object.entries(TOLERANCES)) {
    if (!readings[key]) continue;
    const { value, min, max } = readings[key];
    const gap = largest(
      exact(0),
      minus(exact(value ?? min), exact(mineral[`${key}Max`])),
      minus(exact(mineral[`${key}Min`]), exact(value ?? max)),
    );
    const score = largest(exact(0), minus(exact(1), over(gap, exact(tolerance))));
    terms.push({ weight: exact(1), score });
  }

  const optional = (fits) => terms.push({ weight: exact(0.5), score: exact(fits ? 1 : 0) });
  if (readings.color) optional(mineral.colors.includes(readings.color));
  if (readings.opticCharacter) optional(mineral.opticCharacter === readings.opticCharacter);

  const sum = terms.map(({ weight, score }) => times(weight, score)).reduce(plus);
  const total = terms.map(({ weight }) => weight).reduce(plus);
  const [numerator, denominator] = plus(times(exact(100), over(sum, total)), exact(0.5));
  return Number(numerator / denominator);
}
