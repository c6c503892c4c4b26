import {makeStyles, radius, space} from '@recado/theme';

/** The box that typed and picked fields share. */
export const useFieldStyles = makeStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: radius.card,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.onError},
  content: {flex: 1, paddingHorizontal: space.l - 2, paddingVertical: space.s},
}));
