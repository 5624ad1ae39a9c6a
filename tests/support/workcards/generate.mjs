import { LAYOUTS, pageOf } from './layouts.mjs';

const FONTS = [
  'Arial, sans-serif',
  '"Times New Roman", serif',
  '"Courier New", monospace',
  'Verdana, "DejaVu Sans"',
];
const MONTHS = ['JAN', 'FEB', 'MAR', 'APR', 'MAY', 'JUN', 'JUL', 'AUG', 'SEP', 'OCT', 'NOV', 'DEC'];
const JOBS = [
  ['21', 'Replace the recirculation fan filter'],
  ['24', 'Capacity test of the main battery'],
  ['27', 'Inspect the stabiliser trim actuator'],
  ['29', 'Check the hydraulic reservoir for leaks'],
  ['32', 'Replace the left main wheel'],
  ['49', 'Service the APU oil system'],
  ['53', 'Detailed inspection of the fuselage skin'],
  ['72', 'Borescope inspection of the turbine'],
];
const CONDITIONS = ['clean', 'clean', 'clean', 'tilted', 'dim', 'blurred'];
/** The speckle of a camera's sensor in poor light. */
const GRAIN = `url("data:image/svg+xml,<svg xmlns='http://www.w3.org/2000/svg' width='200' height='200'><filter id='n'><feTurbulence type='fractalNoise' baseFrequency='0.9'/></filter><rect width='200' height='200' filter='url(%23n)' opacity='0.45'/></svg>")`;

function randomSource(seed) {
  let state = seed;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  for (let warmUp = 0; warmUp < 3; warmUp += 1) next();
  const between = (low, high) => low + Math.floor(next() * (high - low + 1));
  const pick = (values) => values[between(0, values.length - 1)];
  /** Fills # with a digit, ! with one above zero and @ with a letter. */
  const fill = (shape) =>
    shape.replace(/[#!@]/g, (slot) =>
      slot === '@' ? pick('ABCDEFGHIJKLMNOPRSTUVWXYZ') : between(slot === '!' ? 1 : 0, 9),
    );
  return { between, pick, fill, chance: (share) => next() < share };
}

function makeDate({ between, pick }, year) {
  const [month, day] = [between(1, 12), between(1, 28)];
  const [mm, dd] = [month, day].map((part) => String(part).padStart(2, '0'));
  const name = MONTHS[month - 1];
  const iso = `${year}-${mm}-${dd}`;
  const printed = pick([
    iso,
    `${dd}/${name}/${year}`,
    `${dd}${name}${year % 100}`,
    `${dd}.${mm}.${year}`,
    `${name} ${day}, ${year}`,
    `${dd}/${mm}/${year}`,
  ]);
  return { iso, printed };
}

function styleFor(condition, { between, pick }) {
  const shadow = 'linear-gradient(115deg, #0000, #0007)';
  return {
    clean: '',
    tilted: `main { transform: perspective(2500px) rotateX(${between(0, 8)}deg) scale(0.9) rotate(${(pick([-1, 1]) * between(15, 60)) / 10}deg); }`,
    dim: `main { filter: sepia(0.4) contrast(0.7) brightness(0.${between(55, 70)}); }
      main::after { content: ''; position: absolute; inset: 0; background: ${GRAIN}, ${shadow}; }`,
    blurred: `main { filter: blur(${between(70, 100) / 100}px); }`,
  }[condition];
}

function makeCard(random, index) {
  const { pick, fill, chance } = random;
  const layouts = Object.keys(LAYOUTS);
  const layout = layouts[index % layouts.length];
  const condition = CONDITIONS[index % CONDITIONS.length];
  // One field in ten is left empty, so that a value taken from elsewhere on the card shows up as wrong.
  const sometimes = (value) => (chance(0.9) ? value : '');
  const [chapter, title] = pick(JOBS);
  const [otherChapter] = pick(JOBS.filter(([code]) => code !== chapter));
  const date = makeDate(random, 2026);
  const registration = fill(pick(['G-@@@@', 'D-A@@@', 'EI-@@@', '9H-@@@', 'VH-@@@', 'N!##UA', 'N!####']));
  const inFleet = chance(0.8);
  const truth = {
    registration: sometimes(registration),
    ataChapter: sometimes(chapter),
    workOrder: sometimes(fill(pick(['!######', '!#####', '000##', '!#.##', '2026-####', 'MX!####']))),
    date: sometimes(date.iso),
  };
  const body = LAYOUTS[layout]({
    title,
    type: pick(['A320-214', 'B737-800', 'ATR 72-600', 'E190']),
    registration: inFleet && chance(0.2) ? truth.registration.replace('-', '') : truth.registration,
    ata: truth.ataChapter && chapter + fill(pick(['', '', '-!0', '!#'])),
    taskNumber: truth.ataChapter && fill(`${chapter}-!#-00-210-80!-A`),
    workOrder: truth.workOrder,
    workOrderLabel: pick(['W/O ', 'WO#', 'wo : ', 'Work Order: ']),
    date: truth.date && date.printed,
    revised: makeDate(random, 2023).printed,
    form: fill(pick(['F-@@@@', 'QA-###', 'D-####', 'SE-@@@'])),
    steps: [
      'Make sure that the safety devices and the warning notices are in position.',
      fill(`Open the access panel in accordance with AMM ${otherChapter}-!#-00-010-80!-A.`),
      `${title}. If you find damage, refer to ATA ${otherChapter} for the limits.`,
      fill('Install a new packing P/N NAS16!#-## and torque the D-RING bolts to !# Nm.'),
      'Do an operational test. The system must run w/o fault messages.',
      'Remove all tools from the work area and close the access panel.',
    ],
  });
  const html = `${pageOf(body, pick(FONTS))}<style>${styleFor(condition, random)}</style>`;
  return {
    name: `${index + 1}-${layout}-${condition}`,
    condition,
    truth,
    html,
    fleetEntry: inFleet ? registration : undefined,
  };
}

/** The same seed always gives the same cards. */
export function generateCards(seed, count) {
  const random = randomSource(seed);
  return Array.from({ length: count }, (_, index) => makeCard(random, index));
}

/** Photographs a card as a JPEG, by default at about 290 dots an inch. */
export async function photograph(browser, html, deviceScaleFactor = 3) {
  const page = await browser.newPage({
    viewport: { width: 794, height: 1123 },
    deviceScaleFactor,
    isMobile: false,
  });
  await page.setContent(html);
  const image = await page.screenshot({ type: 'jpeg', quality: 85 });
  await page.close();
  return image;
}
