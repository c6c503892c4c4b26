import {observer} from 'mobx-react-lite';

import {
  Button,
  Icon,
  type IconName,
  Row,
  Text,
} from '@recado/components/common/atoms';
import {useDates} from '@recado/hooks/useDates';
import {makeStyles, size, space} from '@recado/theme';

import type {PhoneState} from '../phone/state';
import {usePanel} from './context';

const SIGNALS: Partial<Record<PhoneState['network'], IconName>> = {
  'no signal': 'signal-cellular-off',
  'airplane mode': 'airplanemode-active',
};

interface Props {
  isOpen: boolean;
  /** Null where the panel stands beside the phone. */
  onToggle: (() => void) | null;
}

export const StatusBar = observer(({isOpen, onToggle}: Props) => {
  const {phone, state, t} = usePanel();
  const styles = useStyles();
  const dates = useDates();
  return (
    <Row id="status-bar" style={[styles.bar, !onToggle && styles.padded]}>
      <Text variant="label" fill={!onToggle}>
        {dates.time(dates.localOf(phone.now()))}
      </Text>
      {state.roaming === 'roaming' && (
        <Icon name="public" color="text" size={size.smallIcon} />
      )}
      <Icon
        name={SIGNALS[state.network] ?? 'signal-cellular-4-bar'}
        color="text"
        size={size.smallIcon}
      />
      {onToggle && (
        <Row fill style={styles.end}>
          <Button
            tone="quiet"
            icon={isOpen ? 'smartphone' : 'tune'}
            label={t(isOpen ? 'backToApp' : 'title')}
            onPress={onToggle}
          />
        </Row>
      )}
    </Row>
  );
});

const useStyles = makeStyles(colors => ({
  bar: {paddingLeft: 20, backgroundColor: colors.page},
  padded: {paddingLeft: space.xl, paddingRight: space.xl},
  end: {justifyContent: 'flex-end'},
}));
