import { TYPE_PRESENTATION } from '../../constants/taskPresentation';
import { getCashDueMinor, isOpenTask } from '../../domain/tasks';
import { useFormatters } from '../../hooks/useFormatters';
import { getPaymentText } from '../../utils/taskText';
import { CashPanel } from '../CashPanel';
import { FactsCard } from '../FactsCard';

export function ShipmentFacts({ task }) {
  const { formatMoney } = useFormatters();
  const cashDueMinor = isOpenTask(task) && !task.isWithdrawn ? getCashDueMinor([task]) : 0;
  const facts = {
    Type: TYPE_PRESENTATION[task.type].label,
    Pieces: task.pieces,
    Weight: task.weightKg > 0 ? `${task.weightKg} kg` : 'Unknown',
    ...(cashDueMinor === 0 && { Payment: getPaymentText(task, formatMoney) }),
  };

  return (
    <>
      {cashDueMinor > 0 && <CashPanel title="Collect cash" amountMinor={cashDueMinor} />}
      <FactsCard facts={facts} />
    </>
  );
}
