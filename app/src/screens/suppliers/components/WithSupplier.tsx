import type { SupplierAccount } from '@meters/core';
import type { ComponentType, ReactElement } from 'react';
import { MissingLayout } from '@/layouts/Missing.layout';
import type { ScreenProps, StackParams } from '@/navigation/routes';
import { useSupplier } from '@/stores/suppliers';

export type SupplierPageProps<Name extends keyof StackParams> = ScreenProps<Name> & { account: SupplierAccount };

/** Makes a screen of a page that needs the supplier which its address names. */
export function withSupplier<Name extends keyof StackParams>(
  Page: ComponentType<SupplierPageProps<Name>>,
): (props: ScreenProps<Name>) => ReactElement {
  return function SupplierPage(props) {
    const account = useSupplier((props.route.params as { supplierId?: string }).supplierId);
    return account ? <Page {...props} account={account} /> : <MissingLayout />;
  };
}
