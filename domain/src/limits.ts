export const LIMITS = {
  nameLength: 100,
  noteLength: 2000,
  roomNumberLength: 20,
  /** ¥10,000,000 in minor units. */
  amount: 1_000_000_000,
  areaM2: 10_000,
  floors: 200,
  occupants: 10,
  leaseTermMonths: 36,
  roomsPerBulkAdd: 2000,
  roomsPerOrganisation: 20_000,
  visitorHours: 72,
  facePhotoBytes: 200 * 1024,
  facePhotoShortSidePixels: 480,
  repairPhotoBytes: 1024 * 1024,
  photosPerTicket: 9,
  verificationCodeResendSeconds: 60,
} as const;
