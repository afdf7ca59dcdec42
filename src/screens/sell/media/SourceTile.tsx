import { Icon, Tap, Text, type IconName, type TapProps } from '../../../components/ui';
import { radius, space, themedStyles } from '../../../theme';

/** A large button for one place that photos come from. */
export const SourceTile = ({ icon, ...props }: TapProps & { icon: IconName }) => (
  <Tap style={useStyles().tile} {...props}>
    <Icon name={icon} size={28} color="accent" />
    <Text variant="label" color="accent" align="center">
      {props.label}
    </Text>
  </Tap>
);

const useStyles = themedStyles(colors => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 92,
    padding: space.sm,
    borderRadius: radius.card,
    backgroundColor: colors.accentTint,
  },
}));
