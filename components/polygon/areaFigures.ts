import type { Figure } from '@/components/ui/FigureRow';
import type { Units } from '@/config/choices';
import { distanceText, METRES_PER_MILE, numberText, UNKNOWN } from '@/utils/display';

const SQUARE_METRES_PER_ACRE = 4046.8564224;

/** Small zones keep their digits in the large units too. */
const largeUnitText = (amount: number) =>
  numberText(amount, amount < 1 ? 4 : amount < 1000 ? 2 : 0);

/** The three metric areas are always given; imperial units add their own. */
export function areaFigures(areaM2: number | null, perimeterM: number, units: Units): Figure[] {
  const perimeter = { label: 'Perimeter', value: distanceText(perimeterM, units) };
  if (areaM2 === null)
    return [{ label: 'Area', value: UNKNOWN, note: 'while edges cross' }, perimeter];
  const squareMetres = `${numberText(areaM2)} m²`;
  const others = `${numberText(areaM2 / 1e4, 2)} ha · ${largeUnitText(areaM2 / 1e6)} km²`;
  const area =
    units === 'metric'
      ? { value: squareMetres, note: others }
      : {
          value: `${numberText(areaM2 / SQUARE_METRES_PER_ACRE, 2)} acres`,
          note: `${largeUnitText(areaM2 / METRES_PER_MILE ** 2)} mi² · ${squareMetres} · ${others}`,
        };
  return [{ label: 'Area', ...area }, perimeter];
}
