import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { getErrorMessage } from '../api/client';
import { useCreateReport } from '../hooks/useModeration';
import useToast from '../hooks/useToast';
import { colors } from '../styles';
import Banner from './Banner';
import Button from './Button';
import ListRow from './ListRow';
import RowGroup from './RowGroup';
import Sheet from './Sheet';
import TextField from './TextField';

const MAX_DETAILS_LENGTH = 500;

const REASON_LABELS = {
  inappropriate: 'Offensive content',
  harassment: 'Harassment or bullying',
  spam: 'Spam or fake',
  closed: 'Closed for good',
  wrong_details: 'Wrong name, place or hours',
  other: 'Something else',
};

const CONTENT_REASONS = ['inappropriate', 'harassment', 'spam', 'other'];
const BAR_REASONS = ['closed', 'wrong_details', 'inappropriate', 'spam', 'other'];

/** @param {{ target: { type: 'user' | 'bar' | 'photo', id: string, name?: string } }} props */
export default function ReportSheet({ visible, target, onClose }) {
  if (!visible) return null;
  return (
    <Sheet
      visible
      title={`Report ${target.name ?? `this ${target.type}`}`}
      subtitle="Only the Hopline team sees your report."
      onClose={onClose}
    >
      <ReportForm target={target} onSent={onClose} />
    </Sheet>
  );
}

function ReportForm({ target, onSent }) {
  const [selectedReason, setSelectedReason] = useState(null);
  const [details, setDetails] = useState('');
  const createReport = useCreateReport();
  const { showToast } = useToast();

  function sendReport() {
    const report = {
      targetKind: target.type,
      targetId: target.id,
      reason: selectedReason,
      details: details.trim() || undefined,
    };
    createReport.mutate(report, {
      onSuccess: () => {
        showToast("Report sent. We'll take a look.");
        onSent();
      },
    });
  }

  return (
    <>
      <RowGroup>
        {(target.type === 'bar' ? BAR_REASONS : CONTENT_REASONS).map((reason) => {
          const isSelected = reason === selectedReason;
          return (
            <ListRow
              key={reason}
              role="radio"
              aria-checked={isSelected}
              title={REASON_LABELS[reason]}
              icon={isSelected ? CircleCheck : Circle}
              iconColor={isSelected ? colors.textAccent : colors.textMuted}
              chevron={false}
              onPress={() => setSelectedReason(reason)}
            />
          );
        })}
      </RowGroup>
      <TextField
        label="Details (optional)"
        placeholder="What should we know?"
        value={details}
        onChangeText={setDetails}
        maxLength={MAX_DETAILS_LENGTH}
        multiline
      />
      {createReport.isError && (
        <Banner tone="danger" message={getErrorMessage(createReport.error)} />
      )}
      <Button
        label="Send report"
        disabledReason={selectedReason ? undefined : 'Choose a reason first.'}
        loading={createReport.isPending}
        onPress={sendReport}
      />
    </>
  );
}
