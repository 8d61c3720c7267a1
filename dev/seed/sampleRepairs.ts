import type { MinorUnits, RepairStatus, TicketFields } from '@lintel/domain';

import type { DrawingName } from './repairPhotos';

export interface SampleRepair extends TicketFields {
  /** An index into the seeded tenancies. A negative one counts from the end, where records are in Chinese. */
  tenancyIndex: number;
  hoursAgo: number;
  status: RepairStatus;
  /** Set for a report from the tenant page. */
  tenantPhotos?: DrawingName[];
  workNote?: string;
  /** The note of the transition to done or cancelled. */
  finalNote?: string;
  cost?: MinorUnits;
}

export const SAMPLE_REPAIRS: SampleRepair[] = [
  {
    tenancyIndex: 7,
    hoursAgo: 56 * 24,
    category: 'electrical',
    priority: 'low',
    description: 'Hall light flickers',
    status: 'closed',
    finalNote: 'Replaced the LED driver.',
    cost: 6000,
  },
  {
    tenancyIndex: 120,
    hoursAgo: 19 * 24,
    category: 'plumbing',
    priority: 'urgent',
    description: 'Water heater hose burst',
    status: 'closed',
    workNote: 'Shut off the valve. The ceiling below is dry.',
    finalNote: 'Fitted a new braided hose and angle valve.',
    cost: 18_000,
  },
  {
    tenancyIndex: 52,
    hoursAgo: 9 * 24,
    category: 'appliance',
    priority: 'normal',
    description: 'Washing machine will not start',
    status: 'cancelled',
    finalNote: 'The child lock was on. No visit needed.',
  },
  {
    tenancyIndex: -20,
    hoursAgo: 6 * 24,
    category: 'plumbing',
    priority: 'normal',
    description: '卫生间地漏堵塞',
    status: 'done',
    finalNote: '已疏通，并更换防臭芯。',
    cost: 12_000,
  },
  {
    tenancyIndex: -6,
    hoursAgo: 4 * 24,
    category: 'electrical',
    priority: 'normal',
    description: '卧室插座没电',
    status: 'assigned',
  },
  {
    tenancyIndex: 64,
    hoursAgo: 3 * 24,
    category: 'other',
    priority: 'low',
    description: 'Balcony screen is torn',
    status: 'open',
  },
  {
    tenancyIndex: 7,
    hoursAgo: 52,
    category: 'plumbing',
    priority: 'normal',
    description: 'The kitchen tap drips all night, and the cabinet under the sink is damp.',
    status: 'in_progress',
    tenantPhotos: ['tap', 'cabinet'],
    workNote: 'New cartridge ordered.',
    cost: 8500,
  },
  {
    tenancyIndex: 104,
    hoursAgo: 30,
    category: 'appliance',
    priority: 'normal',
    description: 'Air conditioner does not heat',
    status: 'in_progress',
    workNote: 'Still under warranty. The maker is sending a technician.',
  },
  {
    tenancyIndex: 33,
    hoursAgo: 7,
    category: 'door_lock',
    priority: 'normal',
    description: 'Lock warns of a low battery',
    status: 'assigned',
  },
  {
    tenancyIndex: -12,
    hoursAgo: 3,
    category: 'appliance',
    priority: 'normal',
    description: '油烟机噪音很大，晚上七点后家里有人。',
    status: 'open',
    tenantPhotos: [],
  },
  {
    tenancyIndex: 10,
    hoursAgo: 0.4,
    category: 'door_lock',
    priority: 'urgent',
    description: 'Lock will not latch',
    status: 'open',
    tenantPhotos: ['lock'],
  },
];
