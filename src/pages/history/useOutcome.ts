import type {IconName} from '@recado/components/common/atoms';
import {useDates} from '@recado/hooks/useDates';
import {useServices} from '@recado/hooks/useServices';
import {
  type ForwardRow,
  type Outcome,
  outcomeOf,
  type SentRow,
} from '@recado/lib/history/schema';
import type {Tone} from '@recado/theme';

interface Look {
  icon: IconName;
  tone: Tone;
}

const FAILED: Look = {icon: 'error-outline', tone: 'error'};

const LOOKS: Partial<Record<Outcome, Look>> = {
  sent: {icon: 'check', tone: 'soft'},
  roaming: {icon: 'public-off', tone: 'warning'},
  unconfirmed: {icon: 'help-outline', tone: 'warning'},
  cancelled: {icon: 'block', tone: 'neutral'},
};

/** How a row's result is shown, and when it is tried next. Use it in an observer. */
export function useOutcome(row: ForwardRow | SentRow) {
  const {outbox} = useServices();
  const dates = useDates();
  const outcome = outcomeOf(row);
  const nextTry = row.error ? outbox.nextTryOf(row.id) : null;
  return {
    outcome,
    ...(LOOKS[outcome] ?? FAILED),
    nextTry: nextTry === null ? null : dates.brief(dates.localOf(nextTry)),
  };
}
