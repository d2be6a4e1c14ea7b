import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, MediaImage} from '../../../components';
import {usePermission, useShop} from '../../../context/shopContext';
import {financeApi} from '../../../features/finance/financeApi';
import {joinParts} from '../../../utils/text';

function getInitials(name: string): string {
  return name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function ShopHeader(): ReactElement {
  const {t} = useTranslation();
  const {top} = useSafeAreaInsets();
  const {shop, userName, session, formatter} = useShop();
  const {data: cashToday} = financeApi.useGetCashTodayQuery(undefined, {
    skip: !usePermission('sell'),
  });
  return (
    <View className="rounded-b-3xl bg-accentFill" style={{paddingTop: top}}>
      <View className="flex-row items-center gap-3 px-4 py-5">
        <View className="h-[52px] w-[52px] items-center justify-center rounded-full border-2 border-onFill bg-fillShade">
          <MediaImage
            mediaKey={shop.logoKey}
            label={t('staff.shop.logo')}
            size={48}
            isRound
            fallback={
              <AppText variant="heading" tone="onFill">
                {getInitials(shop.name)}
              </AppText>
            }
          />
        </View>
        <View className="flex-1">
          <AppText
            variant="heading"
            tone="onFill"
            role="heading"
            numberOfLines={2}>
            {shop.name}
          </AppText>
          <AppText variant="caption" tone="onFill">
            {joinParts(userName, t(`common.roles.${session.role}`))}
          </AppText>
        </View>
        {cashToday !== undefined && (
          <View className="items-end rounded-xl bg-fillShade px-3 py-2">
            <AppText variant="small" tone="onFill">
              {t('settings.cashToday')}
            </AppText>
            <AppText variant="heading" tone="onFill">
              {formatter.formatMoney(cashToday)}
            </AppText>
          </View>
        )}
      </View>
    </View>
  );
}
