import type { ChecklistSectionDefinition } from './types'

/** The checks from starting the engine to the inspection after the drive, in viewing order. */
export const ROAD_TEST_SECTIONS: ChecklistSectionDefinition[] = [
  {
    title: 'With the engine running',
    items: [
      {
        id: 'idleVibration',
        title: 'It idles without shaking',
        reason: 'Vibration at idle is a sign of collapsed engine mounts.',
      },
      {
        id: 'beltWarning',
        title: 'The timing belt warning stays off',
        reason:
          'It warns of poor belt tension, which wears the camshaft and oil pump sprockets. The original tensioner doesn’t adjust itself.',
        conditions: { yearFrom: 1985 },
      },
      {
        id: 'coldAir',
        title: 'The vents blow cold on the cold setting',
        reason: 'Warm air usually means a failed heater valve or a vacuum leak.',
      },
      {
        id: 'airFlaps',
        title: 'Air moves between the vents as you change the controls',
        reason: 'The flaps work by vacuum, and some of their actuators are hard to reach.',
      },
    ],
  },
  {
    title: 'On the road',
    items: [
      {
        id: 'enginePower',
        title: 'The engine pulls smoothly and strongly',
        reason:
          'Stop if it suddenly turns rough and weak. On a car with a catalyst, an ignition fault can let unburnt fuel set it alight.',
      },
      {
        id: 'torqueTube',
        title: 'There’s no noise or vibration from the centre tunnel',
        reason:
          'Either suggests worn torque tube bearings. Replacing them means taking out the exhaust, rear suspension and gearbox.',
      },
      {
        id: 'synchromesh',
        title: 'Every gear engages without crunching',
        reason: 'This car was built before the synchromesh was improved for 1985.',
        conditions: { transmission: 'manual', yearTo: 1984 },
      },
      {
        id: 'psdWarning',
        title: 'No ABS or PSD fault shows',
        reason:
          'The PSD locking differential shares the ABS control unit and wheel sensors. Its green lamp only means that it’s working.',
        conditions: { yearFrom: 1990 },
      },
      {
        id: 'hotRestart',
        title: 'Fully hot, it doesn’t stall and restarts briskly',
        reason: 'On an automatic, stalling or slow cranking when hot is a late sign of thrust bearing failure.',
      },
    ],
  },
  {
    title: 'Underneath, on a lift',
    items: [
      {
        id: 'subframeMounts',
        title: 'The subframe mounts are free of rust',
        reason: 'They can corrode out of sight while the rest of the body looks sound.',
      },
      {
        id: 'dampersAndBrakeHoses',
        title: 'The dampers and brake hoses are in good order',
        reason: 'Both are often left out of servicing, even on a car with a fully stamped book.',
      },
      {
        id: 'ballJoints',
        title: 'The front lower ball joints are the later steel type',
        reason: 'The early joints were aluminium. Porsche redesigned them for safety in September 1983.',
        conditions: { yearTo: 1983 },
      },
      {
        id: 'flexPlate',
        title: 'The flex plate is flat, not bowed',
        reason:
          'On an automatic, a bowed plate holds the crankshaft against its thrust bearing, which can scrap the engine. The check takes about half an hour.',
        conditions: { transmission: 'auto' },
      },
      {
        id: 'crankshaftEndFloat',
        title: 'Crankshaft end float is measured below 0.40 mm',
        reason:
          'Releasing an automatic’s drive shaft clamp doesn’t prove that the thrust bearing is sound. Healthy engines read about 0.2 mm or less, but no movement at all is a bad sign.',
        conditions: { transmission: 'auto' },
      },
    ],
  },
]
