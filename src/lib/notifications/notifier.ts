import type {TFunction} from 'i18next';

import type {Reporter} from '../diagnostics/reporter';
import {
  type ForwardRow,
  isUncertain,
  outcomeOf,
  type SentRow,
} from '../history/schema';
import type {HistoryKind, PushGateway} from '../ports';
import {describeMatcher} from '../rules/describe';
import {MINUTE} from '../time/durations';

const reasonOf = (t: TFunction, row: ForwardRow | SentRow) =>
  t(`outcomes.${outcomeOf(row)}.short`);

const recipientOf = (row: SentRow) => row.recipientName ?? row.recipientNumber;

/**
 * Words and posts notifications. None holds a message's text, and one that
 * cannot be posted stops nothing else.
 */
export class Notifier {
  constructor(
    private readonly push: PushGateway,
    private readonly translator: () => TFunction,
    private readonly reporter: Reporter,
  ) {}

  forwardResult(row: ForwardRow, retryIn: number | null): void {
    this.post(row.id, 'forwarded', t => {
      const route = {sender: row.sender, target: row.targetNumber};
      if (row.result === 'sent') {
        const rule = row.ruleName || describeMatcher(t, row.matcher);
        return {
          title: t('notify.forwarded', route),
          text: t('notify.byRule', {rule}),
        };
      }
      const verdict = isUncertain(outcomeOf(row))
        ? 'maybeForwarded'
        : 'notForwarded';
      return {
        title: t(`notify.${verdict}`, {reason: reasonOf(t, row)}),
        text: retryIn
          ? t('notify.routeRetrying', {...route, minutes: retryIn / MINUTE})
          : t('notify.route', route),
      };
    });
  }

  runFailed(row: SentRow, scheduleStopped: boolean): void {
    this.post(row.id, 'sent', t => ({
      title: t('notify.runFailed', {
        recipient: recipientOf(row),
        reason: reasonOf(t, row),
      }),
      text: t(
        scheduleStopped ? 'notify.scheduleStopped' : 'notify.scheduleGoesOn',
      ),
    }));
  }

  runsMissed(rows: SentRow[]): void {
    const [first] = rows;
    if (first) {
      this.post(`missed/${first.scheduleId}/${first.at}`, 'sent', t => ({
        title: t('notify.missed', {count: rows.length}),
        text: t('notify.missedFor', {
          recipients: [...new Set(rows.map(recipientOf))].join(', '),
        }),
      }));
    }
  }

  dataSetAside(): void {
    this.post('setAside', 'forwarded', t => ({
      title: t('blockers.setAside.title'),
      text: t('blockers.setAside.text'),
    }));
  }

  messageDamaged(): void {
    this.post('messageDamaged', 'forwarded', t => ({
      title: t('notify.messageDamaged'),
      text: t('notify.findMessage'),
    }));
  }

  private post(
    id: string,
    kind: HistoryKind,
    compose: (t: TFunction) => {title: string; text: string},
  ): void {
    this.reporter.attempt(() => {
      const t = this.translator();
      this.push.post({
        id,
        kind,
        channelName: t(`notify.channels.${kind}`),
        ...compose(t),
      });
    });
  }
}
