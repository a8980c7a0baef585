import type { Utility } from '../../schemas';
import { vocabulary } from '../words';

const TO_GRID_WORDS = 'export* feed* return* *einspeis* terug* invoeding inject* received surplus 2_8_\\d';

export const TO_GRID = vocabulary(TO_GRID_WORDS);
export const FROM_GRID = vocabulary('grid import* *bezug afname levering soutirage 1_8_\\d');

/** All that solar panels make, or the part of it that goes to the grid. */
export const FEED_IN = vocabulary(`${TO_GRID_WORDS} solar pv generat* produc* erzeug* ertrag opbrengst opwek* zonne*`);

/** The more particular come first: hot water is not cold, and a heat pump runs on electricity. */
const UTILITY_WORDS = [
  [
    'hot-water',
    vocabulary(`
      hot hotwater warm warmwasser* warmwater ww chaude ecs caliente calda quente varmvatten varmt ciep.a teplá meleg*
      sıcak горяч* гаряч* гвс 热水`),
  ],
  ['gas', vocabulary('gas gasz* gasm* gasv* gass* erdgas aardgas gaz gazu kaasu plyn* doğalgaz газ* ガス* 燃气*')],
  [
    'cold-water',
    vocabulary(`
      *water* cold *wasser* kalt eau agua acqua *vatten* vand vann vesi* woda wody voda vody vodom* *víz* apă
      вод* холодн* хвс 水*`),
  ],
  [
    'electricity',
    vocabulary(`
      elec* elek* elett* eletr* el power *strom* *stroom* heat_pump w.rmepumpe warmtepomp wallbox luz luce s.hk.* pr.d
      pr.du villany áram curent электр* електр* свет світло 電気* 电* 1_8_0`),
  ],
  [
    'heating',
    vocabulary(`
      heat heating *heiz* *w.rme* *warmte* verwarming chauffage calefacción riscaldamento *v.rme *lämpö ogrzewanie
      oil fioul mazout stookolie topení teplo ciepło fűtés отоплен* опален* тепло`),
  ],
] as const;

const UTILITY_OF_UNIT: Record<string, Utility> = {
  kWh: 'electricity',
  Wh: 'electricity',
  therms: 'gas',
  L: 'cold-water',
  gal: 'cold-water',
  GJ: 'heating',
  Gcal: 'heating',
};

export const ZONE = vocabulary(`
  (?:t|f|p|tarif*|tarief|rate|zone|register|т|тариф|зона)_[1-4] [12]_8_[1-4] off_peak on_peak mid_peak offpeak peak
  shoulder day night high low normal tag nacht tagstrom nachtstrom ht nt vt hochtarif niedertarif dag dal piek hoog laag
  (?:hoog|laag|dal|piek|normaal|dag|nacht)tarief  normaal heures_pleines heures_creuses jour nuit hp hc día noche punta llano valle giorno notte ponta cheias vazio natt
  päivä yö dzień dzienna noc nocna den день ночь ніч пик полупик`);

export const utilitiesIn = (text: string): Utility[] =>
  UTILITY_WORDS.filter(([, words]) => words.isIn(text)).map(([utility]) => utility);

/** What a column's own name says that it meters. Only electricity has zones or feeds in. */
export const utilityNamed = (name: string): Utility | null =>
  utilitiesIn(name)[0] ?? (ZONE.isIn(name) || FEED_IN.isIn(name) ? 'electricity' : null);

export const utilityOfUnit = (unit: string | null): Utility | null => UTILITY_OF_UNIT[unit ?? ''] ?? null;
