import type { ChecklistSectionDefinition } from './types'

/** The checks made before the engine is started, in viewing order. */
export const ENGINE_OFF_SECTIONS: ChecklistSectionDefinition[] = [
  {
    title: 'Paperwork',
    items: [
      {
        id: 'chassisNumber',
        title: 'The chassis number matches the V5C',
        reason: 'The number ties the paperwork to the car in front of you, and gives its true model year.',
      },
      {
        id: 'optionLabel',
        title: 'The option label matches the advert',
        reason: 'The chassis number doesn’t record options or special editions, so the label is your evidence.',
      },
      {
        id: 'serviceInvoices',
        title: 'Invoices back up the service book',
        reason: 'Stamps alone prove little. Dampers, brake hoses and engine mounts are often skipped.',
      },
      {
        id: 'timingBeltInvoice',
        title: 'The timing belt was changed within four years and 60,000 miles',
        reason:
          'A broken belt bends the valves of every 32-valve engine, and can damage a 16-valve one too. Ask for a dated invoice.',
      },
      {
        id: 'waterPumpInvoice',
        title: 'The water pump and tensioner were done with the belt',
        reason:
          'The same belt drives the pump, so they belong in one job. The belt’s tension should have been reset 1,500 to 2,000 miles later.',
      },
      {
        id: 'fuelHoseInvoice',
        title: 'There’s a dated invoice for new fuel hoses',
        reason: 'Old rubber fuel hoses in the engine bay start fires.',
      },
      {
        id: 'gtOptionCode',
        title: 'The option label shows M639',
        reason: 'A GT was built as an S4 with option M639, and nothing in the chassis number tells them apart.',
        conditions: { modelSlugs: ['928-gt'] },
      },
      {
        id: 'gtsOilUse',
        title: 'The seller can show that it uses little oil',
        reason: 'Some GTS engines use a lot. Porsche changed the piston rings for 1993 to reduce it.',
        conditions: { modelSlugs: ['928-gts'] },
      },
    ],
  },
  {
    title: 'Bodywork',
    items: [
      {
        id: 'aluminiumPanels',
        title: 'The doors, bonnet and front wings are free of corrosion',
        reason:
          'These panels are aluminium on a galvanised steel shell. Corrosion starts where the two metals meet, so check the edges.',
      },
      {
        id: 'windowSurrounds',
        title: 'There’s no rust around the glass or tailgate',
        reason: 'The rear quarter windows, tailgate and screen surrounds are known places for it.',
      },
      {
        id: 'sillsAndArches',
        title: 'The sills and wheel arches are solid',
        reason: 'The shell is galvanised, but it can still rust here.',
      },
      {
        id: 'panelDamage',
        title: 'The panels and bumper covers are undamaged',
        reason: 'Replacements are scarce and costly.',
      },
    ],
  },
  {
    title: 'Under the bonnet',
    items: [
      {
        id: 'fuelHoses',
        title: 'The fuel hoses are supple, with no smell of petrol',
        reason:
          'A hard or leaking hose is a fire risk. Look behind the engine too, where the 1987 S4 has a hidden return hose.',
      },
      {
        id: 'coolantLeaks',
        title: 'The radiator and coolant hoses are dry',
        reason: 'A new radiator can cost over £1,000.',
      },
      {
        id: 'steeringLeaks',
        title: 'There are no power steering leaks',
        reason: 'Steering racks and their pipes are costly to put right.',
      },
      {
        id: 'distributorBelt',
        title: 'The belt between the two distributors is sound',
        reason: 'A small belt links the S2’s distributors, and it can break.',
        conditions: { modelSlugs: ['928-s2'] },
      },
      {
        id: 'seEngineStamp',
        title: 'SP is stamped beside the engine number',
        reason: 'The stamp marks an original SE engine. The chassis number doesn’t tell an SE from an S4.',
        conditions: { modelSlugs: ['928-s4-se'] },
      },
    ],
  },
  {
    title: 'Inside, with the ignition on',
    items: [
      {
        id: 'passengerFootwell',
        title: 'The passenger footwell is dry',
        reason: 'The fuses, relays and any engine control units sit here, where leaks can reach them.',
      },
      {
        id: 'warningLamps',
        title: 'Every warning lamp lights',
        reason: 'A lamp that stays dark may have been disconnected.',
      },
      {
        id: 'injectionUnit',
        title: 'There’s no regular clicking from the stopped engine',
        reason:
          'Clicking with only the ignition on points to a failing LH fuel injection unit, which needs a specialist rebuild.',
        conditions: {
          modelSlugs: ['928-s2', '928-s-us-5-0', '928-s4', '928-s4-club-sport', '928-s4-se', '928-gt', '928-gts'],
        },
      },
      {
        id: 'electrics',
        title: 'Everything electrical works',
        reason:
          'Try every switch. Tracing a fault means working through the battery terminals, earth points and fuse contacts.',
      },
    ],
  },
]
