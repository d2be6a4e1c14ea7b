import {
  type PropsWithChildren,
  type ReactElement,
  createContext,
  useMemo,
} from 'react';
import {type Permission, hasPermission} from '../domain/permissions';
import type {Session} from '../domain/session';
import {type Formatter, createFormatter} from '../i18n/formatter';
import type {ShopProfile} from '../services/shop/shop.service';
import {useLanguage} from './languageContext';
import {useRequiredContext} from './useRequiredContext';

interface SignedInShop extends ShopProfile {
  session: Session;
  formatter: Formatter;
}

const ShopContext = createContext<SignedInShop | null>(null);

export function ShopProvider({
  profile,
  session,
  children,
}: PropsWithChildren<{profile: ShopProfile; session: Session}>): ReactElement {
  const language = useLanguage();
  const value = useMemo(
    () => ({
      ...profile,
      session,
      formatter: createFormatter({
        ...profile.shop,
        today: profile.today,
        language,
      }),
    }),
    [profile, session, language],
  );
  return <ShopContext value={value}>{children}</ShopContext>;
}

export function useShop(): SignedInShop {
  return useRequiredContext(ShopContext, 'ShopProvider');
}

export function useFormatter(): Formatter {
  return useShop().formatter;
}

export function usePermission(permission: Permission): boolean {
  return hasPermission(useShop().session.role, permission);
}

/** Returns the `items` that have no `permission`, or one that the user's role holds. */
export function usePermittedItems<Item extends {permission?: Permission}>(
  items: readonly Item[],
): Item[] {
  const {role} = useShop().session;
  return items.filter(
    ({permission}) => !permission || hasPermission(role, permission),
  );
}
