import { useReasonCodes } from '../../hooks/useAgentQueries';
import { useAgent } from '../../hooks/useServices';
import { Banner } from '../Banner';
import { PickerField } from '../PickerField';

export function ReasonField({ taskType, reasonCode, error, onChange }) {
  const { sync } = useAgent();
  const { data: reasons = [], isPending } = useReasonCodes(taskType);

  return (
    <>
      <PickerField
        name="reasonCode"
        label="Reason"
        placeholder="Choose a reason"
        options={reasons.map(({ code, label }) => ({ value: code, label }))}
        value={reasonCode}
        error={error}
        onChange={onChange}
      />
      {!isPending && reasons.length === 0 && (
        <Banner
          icon="cloud-download-outline"
          title="No reasons on this phone yet"
          message="Connect to a network to download them."
          actions={[{ title: 'Sync now', onPress: () => sync.syncNow() }]}
        />
      )}
    </>
  );
}
