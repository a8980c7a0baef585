import type { Routes } from '@/navigation/routes';
import { StatisticsDetailScreen } from './StatisticsDetail.screen';
import { TariffOfferScreen } from './TariffOffer.screen';

declare module '@/navigation/routes' {
  interface ScreenParams {
    /** `subject` is the key of cost, or of a utility and its unit. */
    StatisticsDetail: { subject: string };
    TariffOffer: { meterId: string };
  }
}

export const statisticsRoutes = {
  StatisticsDetail: { screen: StatisticsDetailScreen, path: 'years' },
  TariffOffer: { screen: TariffOfferScreen, path: 'offer' },
} satisfies Routes;
