export interface AtaChapter {
  code: string;
  title: string;
  /** What engineers call the things in this chapter. */
  words: string;
}

const ROWS: [code: string, title: string, words?: string][] = [
  ['00', 'General', 'miscellaneous'],
  ['04', 'Airworthiness Limitations', 'ad awl life limit'],
  [
    '05',
    'Time Limits / Maintenance Checks',
    'daily weekly transit preflight walkaround a-check c-check lightning bird strike hard landing',
  ],
  ['06', 'Dimensions and Areas', 'zones access panels'],
  ['07', 'Lifting and Shoring', 'jack jacking'],
  ['08', 'Levelling and Weighing', 'weight balance leveling'],
  ['09', 'Towing and Taxiing', 'tow towbar pushback'],
  ['10', 'Parking, Mooring, Storage and Return to Service', 'preservation tie-down'],
  ['11', 'Placards and Markings', 'decal label livery'],
  ['12', 'Servicing', 'refuel lubrication grease top-up wash de-icing'],
  ['14', 'Hardware', 'fastener bolt nut'],
  ['18', 'Vibration and Noise Analysis (Helicopter)', 'track balance'],
  ['20', 'Standard Practices - Airframe', 'torque bonding lockwire'],
  ['21', 'Air Conditioning', 'pack pressurisation pressurization outflow valve aircon cooling heating'],
  ['22', 'Auto Flight', 'autopilot autothrottle yaw damper flight director'],
  ['23', 'Communications', 'radio vhf hf satcom cvr interphone headset static wick acars'],
  ['24', 'Electrical Power', 'battery generator idg tru circuit breaker gpu'],
  ['25', 'Equipment / Furnishings', 'seat galley cabin slide carpet life vest elt harness oven'],
  ['26', 'Fire Protection', 'smoke detector extinguisher bottle loop squib'],
  ['27', 'Flight Controls', 'aileron elevator rudder flap slat spoiler trim'],
  ['28', 'Fuel', 'tank boost pump fqis leak'],
  ['29', 'Hydraulic Power', 'hydraulics pump ptu accumulator reservoir rat edp'],
  ['30', 'Ice and Rain Protection', 'anti-ice de-ice wiper boot probe heat'],
  ['31', 'Indicating / Recording Systems', 'fdr ecam eicas display clock recorder'],
  ['32', 'Landing Gear', 'brake tyre tire wheel strut oleo steering undercarriage mlg nlg anti-skid'],
  ['33', 'Lights', 'lamp bulb beacon strobe landing light'],
  ['34', 'Navigation', 'pitot static radar gps ils vor dme tcas transponder altimeter compass adiru'],
  ['35', 'Oxygen', 'o2 mask cylinder'],
  ['36', 'Pneumatic', 'bleed duct precooler'],
  ['37', 'Vacuum', 'suction'],
  ['38', 'Water / Waste', 'toilet lavatory potable drain'],
  ['39', 'Electrical / Electronic Panels and Multipurpose Components'],
  ['41', 'Water Ballast'],
  ['42', 'Integrated Modular Avionics', 'ima'],
  ['44', 'Cabin Systems', 'ife entertainment cids'],
  ['45', 'Central Maintenance System', 'cmc bite cfds'],
  ['46', 'Information Systems', 'efb'],
  ['47', 'Inert Gas System', 'nitrogen ngs inerting'],
  ['48', 'In-Flight Fuel Dispensing'],
  ['49', 'Airborne Auxiliary Power', 'apu'],
  ['50', 'Cargo and Accessory Compartments', 'hold liner'],
  ['51', 'Standard Practices and Structures - General', 'corrosion paint dent composite'],
  ['52', 'Doors', 'exit hatch'],
  ['53', 'Fuselage', 'skin frame stringer radome floor'],
  ['54', 'Nacelles / Pylons', 'strut'],
  ['55', 'Stabilizers', 'fin tailplane stabiliser'],
  ['56', 'Windows', 'windshield windscreen'],
  ['57', 'Wings', 'winglet spar rib'],
  ['60', 'Standard Practices - Propeller / Rotor'],
  ['61', 'Propellers / Propulsors', 'prop governor spinner'],
  ['62', 'Main Rotor', 'blade head swashplate'],
  ['63', 'Main Rotor Drive', 'mgb gearbox transmission'],
  ['64', 'Tail Rotor'],
  ['65', 'Tail Rotor Drive', 'tgb driveshaft'],
  ['66', 'Folding Blades / Pylon'],
  ['67', 'Rotors Flight Control', 'collective cyclic servo'],
  ['70', 'Standard Practices - Engine'],
  ['71', 'Power Plant', 'cowl cowling mount engine change'],
  ['72', 'Engine', 'borescope fan blade compressor turbine cylinder'],
  ['73', 'Engine Fuel and Control', 'fadec eec hmu nozzle carburettor'],
  ['74', 'Ignition', 'igniter magneto spark plug exciter'],
  ['75', 'Engine Air', 'vsv vbv'],
  ['76', 'Engine Controls', 'throttle thrust lever'],
  ['77', 'Engine Indicating', 'egt n1 n2'],
  ['78', 'Exhaust', 'thrust reverser muffler'],
  ['79', 'Oil', 'chip detector filter mcd'],
  ['80', 'Starting', 'starter'],
  ['81', 'Turbines (Reciprocating Engines)', 'turbocharger'],
  ['82', 'Water Injection'],
  ['83', 'Accessory Gearboxes'],
  ['84', 'Propulsion Augmentation'],
  ['85', 'Fuel Cell Systems (FAA JASC: Reciprocating Engine)'],
  ['91', 'Charts'],
  ['92', 'Electrical System Installation', 'ewis loom wiring'],
  ['97', 'Wiring Reporting', 'ewis'],
];

export const ATA_CHAPTERS: AtaChapter[] = ROWS.map(([code, title, words = '']) => ({ code, title, words }));

const TITLES = new Map(ROWS.map(([code, title]) => [code, title]));

export const ataTitle = (code: string): string | undefined => TITLES.get(code);

/** "32 Landing Gear". An imported task may name a chapter that is not in the list. */
export const ataLabel = (code: string): string => `${code} ${ataTitle(code) ?? ''}`.trim();
