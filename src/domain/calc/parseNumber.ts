import Fraction from 'fraction.js';

const SIGNED_PATTERN = /^([+-]?) ?(.*)$/;
const MIXED_NUMBER_PATTERN = /^(\d+) (\d+ ?\/ ?\d+)$/;
const QUOTIENT_PATTERN = /^([\d.,]+)(?: ?\/ ?([\d.,]+))?$/;
const THOUSANDS_PATTERN = /^[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const DECIMAL_PATTERN = /^(\d*)[.,]?(\d*)$/;

/**
 * Maps IME and typographic characters to ASCII. NFKC is not applied to the whole of `text`,
 * because it turns "25²" into "252" and "1½" into "11⁄2". "・" is not mapped, because it is
 * both the IME's slash and the Japanese decimal point.
 */
export function normalizeNumberText(text: string): string {
  return text
    .replace(/[！-～]/g, character => character.normalize('NFKC'))
    .replace(/[¼-¾⅐-⅞]/g, character => ` ${character.normalize('NFKC')} `)
    .replace(/[‐-―−ーｰ]/g, '-')
    .replace(/[。｡]/g, '.')
    .replace(/[、､]/g, ',')
    .replace(/[⁄∕]/g, '/')
    .replace(/\s+/g, ' ')
    .trim();
}

/** A comma is a thousands separator where it can be one, and otherwise a decimal separator. */
function parseDecimal(text: string): Fraction | null {
  const ungroupedText = THOUSANDS_PATTERN.test(text) ? text.replace(/,/g, '') : text;
  const [, integerDigits = '', decimalDigits = ''] = DECIMAL_PATTERN.exec(ungroupedText) ?? [];
  if (integerDigits === '' && decimalDigits === '') {
    return null;
  }
  return new Fraction(`0${integerDigits}.${decimalDigits}0`);
}

function parseQuotient(text: string): Fraction | null {
  const [, numeratorText = '', denominatorText = '1'] = QUOTIENT_PATTERN.exec(text) ?? [];
  const numerator = parseDecimal(numeratorText);
  const denominator = parseDecimal(denominatorText);
  return numerator && denominator && !denominator.equals(0) ? numerator.div(denominator) : null;
}

function parseMagnitude(text: string): Fraction | null {
  const [, integerText, fractionText] = MIXED_NUMBER_PATTERN.exec(text) ?? [];
  if (integerText === undefined || fractionText === undefined) {
    return parseQuotient(text);
  }
  const fractionalPart = parseQuotient(fractionText);
  return fractionalPart?.lt(1) ? fractionalPart.add(integerText) : null;
}

/** The exact value of a typed decimal, fraction or mixed number. Any other `text` gives null. */
export function parseFraction(text: string): Fraction | null {
  const [, sign, magnitudeText = ''] = SIGNED_PATTERN.exec(normalizeNumberText(text)) ?? [];
  const magnitude = parseMagnitude(magnitudeText);
  return magnitude && sign === '-' ? magnitude.neg() : magnitude;
}

/** `parseFraction` as a finite floating-point number. */
export function parseNumber(text: string): number | null {
  const value = parseFraction(text)?.valueOf() ?? NaN;
  return Number.isFinite(value) ? value : null;
}
