import { randomUUID } from 'node:crypto'

export const GUARDS_RED = { id: randomUUID(), name: 'Guards Red', paintCode: '80K', hex: '#C8171E' }

export const MODEL = {
  id: randomUUID(),
  name: '928 S4',
  yearFrom: 1987,
  yearTo: 1991,
  heroImageKey: 'body-s4',
  colours: [GUARDS_RED],
}

export const CAR = {
  modelId: MODEL.id,
  year: 1989,
  transmission: 'manual',
  chassisNo: 'WP0ZZZ92ZKS840001',
  colourId: GUARDS_RED.id,
  colourText: null,
  mileage: 86500,
  notes: '',
  isPublic: true,
}
