import { randomUUID } from 'node:crypto';

import { addSeconds, canSeeCommunity, type Edit, type Member, type RepairStatus } from '@lintel/domain';

import { fileTenantReport } from '../../server/src/repairs/fileTenantReport';
import { drawRepairPhoto } from './repairPhotos';
import { SAMPLE_REPAIRS, type SampleRepair } from './sampleRepairs';
import { applyEdit, type SeedContext } from './seedContext';
import type { SeededTenancy } from './seedTenancies';

/** Returns the ticket's id. */
async function reportRepair(context: SeedContext, tenancy: SeededTenancy, sample: SampleRepair): Promise<string> {
  const { category, priority, description, tenantPhotos } = sample;
  const fields = { category, priority, description };
  const minutesAgo = sample.hoursAgo * 60;
  if (!tenantPhotos) {
    const payload = { ...fields, ticketId: randomUUID(), roomId: tenancy.roomId, reportedBy: tenancy.tenantName };
    await applyEdit(context, { op: 'createRepairTicket', payload }, { minutesAgo });
    return payload.ticketId;
  }
  const { database } = context.devServer.dependencies;
  const clock = { getNow: () => addSeconds(context.now, -minutesAgo * 60) };
  const key = { orgId: context.manager.orgId, tenancyId: tenancy.tenancyId };
  const uploads = await Promise.all(tenantPhotos.map(drawRepairPhoto));
  const { created } = await fileTenantReport({ database, clock }, key, fields, uploads);
  const [ticket] = created?.repairTickets ?? [];
  if (!ticket) throw new Error(`the sample report "${description}" is a duplicate`);
  return ticket.id;
}

/** The assignee's edits that take an assigned ticket to the sample's status. */
function buildWorkEdits(ticketId: string, { status, workNote, finalNote, cost }: SampleRepair): Edit[] {
  const buildTransition = (toStatus: RepairStatus, note?: string): Edit => ({
    op: 'transitionRepairTicket',
    payload: { ticketId, toStatus, note },
  });
  if (status === 'assigned') return [];
  if (status === 'cancelled') return [buildTransition('cancelled', finalNote)];

  const edits = [buildTransition('in_progress')];
  if (workNote) edits.push({ op: 'addRepairNote', payload: { ticketId, noteId: randomUUID(), text: workNote } });
  if (cost) edits.push({ op: 'updateRepairTicket', payload: { ticketId, cost } });
  if (status !== 'in_progress') edits.push(buildTransition('done', finalNote));
  if (status === 'closed') edits.push(buildTransition('closed'));
  return edits;
}

/** Creates tickets in every status. `staff` works on those in its community, and the manager on the rest. */
export async function seedRepairs(context: SeedContext, tenancies: SeededTenancy[], staff: Member): Promise<void> {
  for (const sample of SAMPLE_REPAIRS) {
    const tenancy = tenancies.at(sample.tenancyIndex);
    if (!tenancy) throw new Error(`tenancyIndex ${sample.tenancyIndex} is outside ${tenancies.length} tenancies`);
    const ticketId = await reportRepair(context, tenancy, sample);
    if (sample.status === 'open') continue;

    const assignee = canSeeCommunity(staff, tenancy.communityId) ? staff : context.manager;
    const stepMinutes = Math.min(sample.hoursAgo * 9, 1370);
    let minutesAgo = sample.hoursAgo * 60 - 35;
    await applyEdit(
      context,
      { op: 'assignRepairTicket', payload: { ticketId, assigneeId: assignee.id } },
      { minutesAgo },
    );
    for (const edit of buildWorkEdits(ticketId, sample)) {
      minutesAgo -= stepMinutes;
      await applyEdit(context, edit, { member: assignee, minutesAgo });
    }
  }
}
