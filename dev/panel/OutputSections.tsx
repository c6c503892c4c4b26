import {observer} from 'mobx-react-lite';

import {
  Column,
  FieldMessage,
  ListRow,
  Section,
} from '@recado/components/common/atoms';
import {useDates} from '@recado/hooks/useDates';

import {usePanel} from './context';

const SHOWN = 8;

export const OutputSections = observer(() => {
  const {phone, state, t} = usePanel();
  const dates = useDates();
  const when = (at: number) => dates.brief(dates.localOf(at));
  // An update takes the place of the notification with its id.
  const shade = [
    ...new Map(state.notifications.map(posted => [posted.id, posted])).values(),
  ];
  return (
    <>
      <Section title={`${t('sent.title')} · ${state.sent.length}`}>
        <Column role="group" aria-label={t('sent.title')}>
          {state.sent
            .slice(-SHOWN)
            .reverse()
            .map(({at, to, body}, index) => (
              <ListRow
                key={index}
                icon="call-made"
                label={to}
                hint={body}
                value={when(at)}
              />
            ))}
          {state.sent.length === 0 && <FieldMessage hint={t('sent.none')} />}
        </Column>
      </Section>
      <Section title={`${t('shade.title')} · ${shade.length}`}>
        <Column role="group" aria-label={t('shade.title')}>
          {shade
            .slice(-SHOWN)
            .reverse()
            .map(({id, kind, title, text}) => (
              <ListRow
                key={id}
                icon="notifications"
                label={title}
                hint={text}
                onPress={() =>
                  phone.tapListeners.forEach(listener => listener(kind))
                }
              />
            ))}
          {shade.length === 0 && (
            <FieldMessage
              hint={t(
                state.granted.postNotifications
                  ? 'shade.none'
                  : 'shade.blocked',
              )}
            />
          )}
        </Column>
      </Section>
    </>
  );
});
