import {CommonActions, useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ParameterlessRoute} from '../../../../models/navigation';
import {
  type IconName,
  IconTile,
  Row,
  RowGroup,
  Section,
} from '../../../components';
import {usePermittedItems} from '../../../context/shopContext';
import type {Permission} from '../../../domain/permissions';
import type {Messages} from '../../../i18n/messages';

export interface ScreenLink {
  route: ParameterlessRoute & keyof Messages['settings']['links'];
  icon: IconName;
  permission?: Permission;
}

/** The `links` that the user's role may open. Without any, the title is hidden too. */
export function LinkGroup({
  title,
  links,
}: {
  title: string;
  links: ScreenLink[];
}): ReactElement | null {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const permittedLinks = usePermittedItems(links);
  return permittedLinks.length === 0 ? null : (
    <Section title={title}>
      <RowGroup>
        {permittedLinks.map(({route, icon}) => (
          <Row
            key={route}
            title={t(`settings.links.${route}`)}
            leading={<IconTile name={icon} />}
            isCompact
            hasChevron
            onPress={() => navigation.dispatch(CommonActions.navigate(route))}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
