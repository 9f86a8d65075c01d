/** Warning lamps are drawn as a dashboard shows them, lit on black, in both themes. */
export const LAMP_GLOW = { error: '#FF5A4F', warning: '#FFB300' };
