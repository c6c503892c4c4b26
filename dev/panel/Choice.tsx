import {FieldMessage, Tile, TileGrid} from '@recado/components/common/atoms';

export const keysOf = <Key extends string>(record: Record<Key, unknown>) =>
  Object.keys(record) as Key[];

interface Props<Option> {
  label: string;
  options: readonly Option[];
  labelOf(option: Option): string;
  isChosen(option: Option): boolean;
  onChoose(option: Option): void;
}

export function Choice<Option extends string>({
  label,
  options,
  labelOf,
  isChosen,
  onChoose,
}: Props<Option>) {
  return (
    <>
      <FieldMessage hint={label} />
      <TileGrid label={label}>
        {options.map(option => (
          <Tile
            key={option}
            label={labelOf(option)}
            isChosen={isChosen(option)}
            onPress={() => onChoose(option)}
          />
        ))}
      </TileGrid>
    </>
  );
}
