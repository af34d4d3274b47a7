import { findCountry } from '@gablewise/core/countries';
import { getCountry } from 'react-native-localize';

// A region need not be a country: Latin America arrives as "UN".
export const readRegion = () => findCountry(getCountry())?.code ?? 'US';
