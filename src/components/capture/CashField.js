import { Keyboard } from 'react-native';

import { toTypedAmount } from '../../domain/money';
import { useFormatters } from '../../hooks/useFormatters';
import { usePodCaptureStyles } from '../../styles/podCaptureStyles';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { TextField } from '../TextField';

export function CashField({ value, dueMinor, isUnverified, isTotal, error, onChange }) {
  const styles = usePodCaptureStyles();
  const { currencySymbol, formatMoney } = useFormatters();
  const hasAmountDue = dueMinor > 0;
  const dueLabel = `${isTotal ? 'Total due' : 'Due'} ${formatMoney(dueMinor)}`;

  function enterFullAmount() {
    onChange(toTypedAmount(dueMinor));
    Keyboard.dismiss();
  }

  return (
    <TextField
      name="codCollected"
      label="Cash collected"
      labelAccessory={hasAmountDue && <Chip tone="warning" label={dueLabel} />}
      hint={isUnverified && 'This shipment is not verified yet. Enter any cash that you collect.'}
      error={error}
      prefix={currencySymbol}
      trailing={
        hasAmountDue && <Button variant="text" title="Full amount" onPress={enterFullAmount} />
      }
      value={value}
      onChangeText={onChange}
      inputMode="decimal"
      enterKeyHint="done"
      autoComplete="off"
      inputStyle={styles.cashInput}
    />
  );
}
