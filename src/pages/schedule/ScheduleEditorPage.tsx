import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import {useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';

import {TextField} from '@recado/components/common/atoms';
import {ContactField} from '@recado/components/contacts/ContactField';
import {EditorScreen} from '@recado/components/editor/EditorScreen';
import {useEditor} from '@recado/components/editor/useEditor';
import type {StackRoutes} from '@recado/components/navigation/routes';
import {useServices} from '@recado/hooks/useServices';
import type {Clock} from '@recado/lib/ports';
import {blankSchedule, type ScheduleDraft} from '@recado/lib/schedules/schema';
import {MINUTE} from '@recado/lib/time/durations';
import {toLocal} from '@recado/lib/time/localTime';

import {PartCounter} from './PartCounter';
import {RepeatSection} from './RepeatSection';
import {WhenSection} from './WhenSection';

/** The first whole hour that leaves a quarter of an hour to write the text. */
const nextHour = (clock: Clock) =>
  toLocal(clock.now() + 75 * MINUTE, clock).replace(/\d\d$/, '00');

export function ScheduleEditorPage({
  route: {params},
}: NativeStackScreenProps<StackRoutes, 'ScheduleEditor'>) {
  const {t} = useTranslation();
  const {schedules, ports} = useServices();
  const editor = useEditor<ScheduleDraft>(schedules, params.id, () => {
    const schedule = schedules.find(params.id);
    return schedule
      ? {...schedule, enabled: params.enable ?? schedule.status !== 'paused'}
      : blankSchedule(nextHour(ports.clock));
  });
  const {draft, change, errorOf} = editor.form;
  // Counting a long text takes longer than a keystroke should.
  const countedBody = useDeferredValue(draft.body);

  return (
    <EditorScreen editor={editor}>
      <ContactField
        label={t('scheduleEditor.recipient')}
        value={draft.recipientNumber}
        hint={draft.recipientName}
        error={errorOf('recipientNumber')}
        onChangeText={recipientNumber =>
          change({recipientNumber, recipientName: null})
        }
        onPick={({name, number}) =>
          change({recipientNumber: number, recipientName: name})
        }
      />
      <TextField
        multiline
        label={t('scheduleEditor.message')}
        value={draft.body}
        error={errorOf('body')}
        onChangeText={body => change({body})}
      />
      <PartCounter text={countedBody} />
      <WhenSection form={editor.form} />
      <RepeatSection id={editor.id} form={editor.form} />
    </EditorScreen>
  );
}
