import type {ReactElement} from 'react';
import {View} from 'react-native';
import {usePermittedItems} from '../../context/shopContext';
import type {Permission} from '../../domain/permissions';
import {AppText} from '../display/AppText';
import {type IconName, IconTile} from '../display/Icon';
import type {Tone} from '../display/tones';
import {Card} from '../layout/Card';

export interface ScreenAction {
  icon: IconName;
  label: string;
  onPress(): void;
  tone?: Tone;
  /** Hides the action from the roles that lack it. */
  permission?: Permission;
}

/** The row of up to four actions on a detail screen. A `false` entry is skipped. */
export function ActionTiles({
  actions,
}: {
  actions: (ScreenAction | false)[];
}): ReactElement {
  return (
    <View className="flex-row gap-2">
      {usePermittedItems(actions.filter(action => action !== false)).map(
        ({icon, label, tone, onPress}) => (
          <Card
            key={label}
            onPress={() => onPress()}
            isPadded={false}
            className="flex-1 items-center gap-1.5 px-1 py-2.5">
            <IconTile name={icon} tone={tone} />
            <AppText variant="small" className="text-center">
              {label}
            </AppText>
          </Card>
        ),
      )}
    </View>
  );
}
