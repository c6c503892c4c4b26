import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';

import {useDates} from '@recado/hooks/useDates';
import {useServices} from '@recado/hooks/useServices';
import type {LastText} from '@recado/lib/forwarding/lastText';
import {isUncertain, type Outcome, OUTCOMES} from '@recado/lib/history/schema';
import type {Rule} from '@recado/lib/rules/schema';

const isOutcome = (fate: string): fate is Outcome =>
  OUTCOMES.some(outcome => outcome === fate);

function describeFate(
  t: TFunction,
  fate: LastText['fate'],
  rule: Rule | undefined,
): string {
  if (fate === 'sent' && rule) {
    return t('status.sentByRule', {position: rule.order + 1});
  }
  if (fate === 'sent' || !isOutcome(fate)) {
    return t(`status.fates.${fate}`);
  }
  const reason = t(`outcomes.${fate}.short`);
  return isUncertain(fate) ? reason : t('status.notSent', {reason});
}

/** When the last text came and what became of it. Use it in an observer. */
export function useLastTextLine(): string {
  const {t} = useTranslation();
  const {lastText, rules} = useServices();
  const dates = useDates();
  if (!lastText.current) {
    return t('status.noText');
  }
  const {receivedAt, sender, fate, ruleId} = lastText.current;
  return t('status.lastText', {
    time: dates.brief(dates.localOf(receivedAt)),
    sender,
    fate: describeFate(t, fate, rules.find(ruleId ?? undefined)),
  });
}
