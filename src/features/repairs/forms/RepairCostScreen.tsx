import { allowBlankText, amountTextSchema, formatAmount, type RepairTicket, summarizeTicket } from '@lintel/domain';
import { useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { Card } from '@/components/Card';
import { AmountField } from '@/components/form/AmountField';
import { FormScreen } from '@/components/form/FormScreen';
import { useZodForm } from '@/components/form/useZodForm';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { useRetainedRecord } from '@/hooks/useRecords';
import { useRejectedItem, useSubmitEdit } from '@/hooks/useSubmitEdit';
import { useTranslate } from '@/hooks/useTranslate';
import { closeScreen } from '@/services/navigation';

const formSchema = z.object({ cost: allowBlankText(amountTextSchema) });

function RepairCostForm({ ticket }: { ticket: RepairTicket }) {
  const t = useTranslate();
  const submitEdit = useSubmitEdit();
  const rejectedItem = useRejectedItem('updateRepairTicket');
  const { cost: initialCost = null } = rejectedItem?.payload ?? ticket;
  const form = useZodForm(formSchema, { cost: initialCost === null ? '' : formatAmount(initialCost) });

  return (
    <FormScreen
      title={t('repairs.recordCost')}
      subtitle={summarizeTicket(ticket)}
      form={form}
      submitLabel={t('common.save')}
      onSubmit={async ({ cost }) => {
        await submitEdit({ op: 'updateRepairTicket', payload: { ticketId: ticket.id, cost } }, rejectedItem?.id);
        closeScreen();
      }}
    >
      <Card>
        <AmountField
          control={form.control}
          name="cost"
          label={t('repairs.field.cost')}
          hint={t('repairs.costHint')}
          autoFocus
          isLast
        />
      </Card>
    </FormScreen>
  );
}

export function RepairCostScreen() {
  const t = useTranslate();
  const { ticketId } = useLocalSearchParams<{ ticketId: string }>();
  const ticket = useRetainedRecord('repairTickets', ticketId);
  return ticket ? <RepairCostForm ticket={ticket} /> : <MissingRecordScreen title={t('repairs.recordCost')} />;
}
