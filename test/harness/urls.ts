import {getLoopbackUrl, settings} from '../../scripts/lib/settings';

export const API_URL = getLoopbackUrl(settings.E2E_API_PORT);
export const PREVIEW_URL = getLoopbackUrl(settings.E2E_PREVIEW_PORT);
