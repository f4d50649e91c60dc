export const LONG_COMPANY_NAME = 'Norddeutsche Windkraftanlagen-Betriebsgesellschaft mbH & Co. KG';
export const LONG_MERCHANT_NAME = 'Internationale Messe- und Ausstellungsgesellschaft Frankfurt';
