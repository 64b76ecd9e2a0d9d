interface ChassisRejection {
  status: 'invalid' | 'not928'
  message: string
}

interface DecodedChassis {
  status: 'decoded'
  chassisNo: string
  modelYear: number
  market: string
  possibleModelSlugs: string[]
  serialNumber: string
  /** Facts particular to this number. */
  notes: string[]
  /** What the number cannot tell. */
  limitations: string[]
}

export type ChassisDecoding = ChassisRejection | DecodedChassis

type ChassisFacts = Omit<DecodedChassis, 'status' | 'serialNumber' | 'limitations'>

export const REST_OF_WORLD_MARKET = 'Rest of the world, including the UK'

const MARKET_LIMITATION =
  'It doesn’t show whether the car was supplied new in the UK, or which side the steering wheel is on.'
const GT_LIMITATION = 'It doesn’t tell a GT from an S4. Look for M639 on the option label.'
const SE_LIMITATION = 'It doesn’t tell an SE from an S4. Look for SP beside the engine number.'
const GENERAL_LIMITATIONS = [
  'It doesn’t record the gearbox, colour, trim, options or special edition, or whether the engine is original.',
  'It doesn’t give the build date. A model year starts in the previous summer, so it can’t settle historic tax status.',
  'It doesn’t give the year of registration. A car could stay unsold past its model year.',
]

/** Returns the last four characters, which are the serial number in every format. */
export const getSerialNumber = (chassisNo: string): string => chassisNo.slice(-4)

/** Creates the result for text that is not a well-formed chassis number. */
export const createInvalidResult = (message: string): ChassisDecoding => ({ status: 'invalid', message })

/** Creates the result for a Porsche whose three-digit `typeCode` is not 928. */
export const createOtherTypeResult = (typeCode: string): ChassisDecoding => ({
  status: 'not928',
  message: ['924', '944'].includes(typeCode)
    ? `This number belongs to a Porsche ${typeCode}, not a 928.`
    : `This is not a 928’s number: its type code reads ${typeCode}.`,
})

/** Completes `facts` with the serial number and limitations, or rejects a serial number that is not four digits. */
export const completeDecoding = (facts: ChassisFacts): ChassisDecoding => {
  const serialNumber = getSerialNumber(facts.chassisNo)
  if (!/^\d{4}$/.test(serialNumber)) {
    return createInvalidResult('The last four characters are the serial number, and should all be digits.')
  }

  const limitations = [
    ...(facts.possibleModelSlugs.includes('928-gt') ? [GT_LIMITATION] : []),
    ...(facts.possibleModelSlugs.includes('928-s4-se') ? [SE_LIMITATION] : []),
    ...(facts.market === REST_OF_WORLD_MARKET ? [MARKET_LIMITATION] : []),
    ...GENERAL_LIMITATIONS,
  ]
  return { status: 'decoded', ...facts, serialNumber, limitations }
}
