import { randomUUID } from 'node:crypto';

import { addDays, getPresetEndDate } from '@lintel/domain';

import { createSamplePerson } from './samplePeople';
import { applyEdit, createPasscode, runWorker, type SeedContext, type SeededRoom } from './seedContext';

const MINUTES_PER_DAY = 24 * 60;
/** The rooms from this index on belong to the community that keeps its records in Chinese. */
const FIRST_CHINESE_ROOM_INDEX = 192;

export interface SeededTenancy extends SeededRoom {
  tenancyId: string;
  tenantName: string;
}

async function checkIn(context: SeedContext, room: SeededRoom, index: number, daysAgo: number): Promise<SeededTenancy> {
  const language = index < FIRST_CHINESE_ROOM_INDEX ? 'en' : 'zh';
  const person = createSamplePerson(index, language);
  const holderNames = index % 3 === 0 ? [person.name, createSamplePerson(index + 250, language).name] : [person.name];
  const startDate = addDays(context.today, -daysAgo);
  const payload = {
    tenancyId: randomUUID(),
    roomId: room.roomId,
    tenant: { tenantId: randomUUID(), documentType: 'resident_id' as const, ...person },
    occupants: holderNames.length,
    startDate,
    endDate: getPresetEndDate(startDate, 12),
    rent: room.rent,
    deposit: room.rent,
    checkInMeterNote:
      language === 'en'
        ? `Power ${2100 + index * 13} · water ${90 + index}`
        : `电 ${2100 + index * 13} · 水 ${90 + index}`,
    credentials: holderNames.map((holderName) => ({
      credentialId: randomUUID(),
      holderName,
      type: 'passcode' as const,
      passcode: createPasscode(),
    })),
  };
  await applyEdit(context, { op: 'checkInTenant', payload }, { minutesAgo: daysAgo * MINUTES_PER_DAY });
  await runWorker(context);
  return { ...room, tenancyId: payload.tenancyId, tenantName: person.name };
}

async function addFormerTenancy(context: SeedContext, room: SeededRoom, index: number): Promise<void> {
  const daysSinceMoveOut = 3 + (index % 40);
  const { tenancyId } = await checkIn(context, room, index, 364 + daysSinceMoveOut);
  const movedOutAt = addDays(context.today, -daysSinceMoveOut);
  await applyEdit(context, {
    op: 'moveOutTenant',
    payload: { tenancyId, movedOutAt, depositDeduction: 20_000, deductionReason: 'Final cleaning' },
  });
  await runWorker(context);
}

/** Lets about nine rooms in ten. A few leases are overdue, and some end within a month. */
export async function seedTenancies(context: SeedContext, rooms: SeededRoom[]): Promise<SeededTenancy[]> {
  const tenancies: SeededTenancy[] = [];
  for (const [index, room] of rooms.entries()) {
    if (index % 47 === 15) {
      await applyEdit(context, {
        op: 'setRoomMaintenance',
        payload: { roomId: room.roomId, isUnderMaintenance: true },
      });
    } else if (index % 22 === 3) {
      await addFormerTenancy(context, room, index);
    } else if (index % 11 !== 3) {
      tenancies.push(await checkIn(context, room, index, ((index + 3) * 31) % 375));
    }
  }
  return tenancies;
}
