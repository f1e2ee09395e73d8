import { expect, it } from 'vitest';
import { areaDrawings, lineDrawings } from './classify';

const tagsOf = (text) => Object.fromEntries(text.split(' ').map((tag) => tag.split('=')));

it.each([
  ['highway=path', ['path']],
  ['highway=path sac_scale=hiking', ['easyPath']],
  ['highway=footway sac_scale=demanding_mountain_hiking', ['mountainPath']],
  ['highway=path sac_scale=difficult_alpine_hiking', ['alpinePath']],
  ['highway=path sac_scale=unheard_of', ['path']],
  ['highway=path sac_scale=hiking via_ferrata_scale=3', ['viaFerrata']],
  ['highway=footway footway=sidewalk', []],
  ['highway=track piste:type=downhill piste:difficulty=easy', ['track', 'easyPiste']],
  ['piste:type=downhill area=yes', []],
  ['highway=primary tunnel=yes', ['tunnel']],
  ['highway=proposed', []],
  ['waterway=stream intermittent=yes', ['seasonalStream']],
  ['waterway=stream tunnel=culvert', []],
  ['aerialway=chair_lift', ['lift']],
])('draws a way tagged %s as %j', (text, kinds) => {
  expect(lineDrawings(tagsOf(text)).map(({ kind }) => kind)).toEqual(kinds);
});

it.each([
  ['landuse=forest', ['forest']],
  ['natural=glacier', ['glacier']],
  ['natural=bare_rock', ['rock']],
  ['landuse=reservoir', ['lake']],
  ['building=no', []],
  ['amenity=parking parking=underground', []],
])('draws an area tagged %s as %j', (text, kinds) => {
  expect(areaDrawings(tagsOf(text)).map(({ kind }) => kind)).toEqual(kinds);
});
