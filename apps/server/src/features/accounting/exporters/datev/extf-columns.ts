interface ExtfColumn {
  title: string;
  /** DATEV quotes a text column even when it is empty, and never quotes another column. */
  isText: boolean;
}

function defineText(title: string): ExtfColumn {
  return { title, isText: true };
}

function defineNumber(title: string): ExtfColumn {
  return { title, isText: false };
}

function definePairTitles(pairCount: number, labelPrefix: string, contentPrefix: string) {
  return Array.from({ length: pairCount }, (_, index): [label: string, content: string] => [
    `${labelPrefix} ${index + 1}`,
    `${contentPrefix} ${index + 1}`,
  ]);
}

const DOCUMENT_INFO_PAIRS = definePairTitles(8, 'Beleginfo - Art', 'Beleginfo - Inhalt');
const ADDITIONAL_INFO_PAIRS = definePairTitles(20, 'Zusatzinformation - Art', 'Zusatzinformation- Inhalt');

/** Titles of the columns that take free text, as pairs of label and content. */
export const INFO_COLUMN_TITLES = [...DOCUMENT_INFO_PAIRS, ...ADDITIONAL_INFO_PAIRS];

/** The 125 columns of a Buchungsstapel in format version 13, with DATEV's own spelling. */
export const EXTF_COLUMNS: ExtfColumn[] = [
  defineNumber('Umsatz (ohne Soll/Haben-Kz)'),
  defineText('Soll/Haben-Kennzeichen'),
  defineText('WKZ Umsatz'),
  defineNumber('Kurs'),
  defineNumber('Basis-Umsatz'),
  defineText('WKZ Basis-Umsatz'),
  defineNumber('Konto'),
  defineNumber('Gegenkonto (ohne BU-Schlüssel)'),
  defineText('BU-Schlüssel'),
  defineNumber('Belegdatum'),
  defineText('Belegfeld 1'),
  defineText('Belegfeld 2'),
  defineNumber('Skonto'),
  defineText('Buchungstext'),
  defineNumber('Postensperre'),
  defineText('Diverse Adressnummer'),
  defineNumber('Geschäftspartnerbank'),
  defineNumber('Sachverhalt'),
  defineNumber('Zinssperre'),
  defineText('Beleglink'),
  ...DOCUMENT_INFO_PAIRS.flat().map(defineText),
  defineText('KOST1 - Kostenstelle'),
  defineText('KOST2 - Kostenstelle'),
  defineNumber('Kost-Menge'),
  defineText('EU-Land u. UStID (Bestimmung)'),
  defineNumber('EU-Steuersatz (Bestimmung)'),
  defineText('Abw. Versteuerungsart'),
  defineNumber('Sachverhalt L+L'),
  defineNumber('Funktionsergänzung L+L'),
  defineNumber('BU 49 Hauptfunktionstyp'),
  defineNumber('BU 49 Hauptfunktionsnummer'),
  defineNumber('BU 49 Funktionsergänzung'),
  ...ADDITIONAL_INFO_PAIRS.flat().map(defineText),
  defineNumber('Stück'),
  defineNumber('Gewicht'),
  defineNumber('Zahlweise'),
  defineText('Forderungsart'),
  defineNumber('Veranlagungsjahr'),
  defineNumber('Zugeordnete Fälligkeit'),
  defineNumber('Skontotyp'),
  defineText('Auftragsnummer'),
  defineText('Buchungstyp'),
  defineNumber('USt-Schlüssel (Anzahlungen)'),
  defineText('EU-Land (Anzahlungen)'),
  defineNumber('Sachverhalt L+L (Anzahlungen)'),
  defineNumber('EU-Steuersatz (Anzahlungen)'),
  defineNumber('Erlöskonto (Anzahlungen)'),
  defineText('Herkunft-Kz'),
  defineText('Buchungs GUID'),
  defineNumber('KOST-Datum'),
  defineText('SEPA-Mandatsreferenz'),
  defineNumber('Skontosperre'),
  defineText('Gesellschaftername'),
  defineNumber('Beteiligtennummer'),
  defineText('Identifikationsnummer'),
  defineText('Zeichnernummer'),
  defineNumber('Postensperre bis'),
  defineText('Bezeichnung SoBil-Sachverhalt'),
  defineNumber('Kennzeichen SoBil-Buchung'),
  defineNumber('Festschreibung'),
  defineNumber('Leistungsdatum'),
  defineNumber('Datum Zuord. Steuerperiode'),
  defineNumber('Fälligkeit'),
  defineText('Generalumkehr (GU)'),
  defineNumber('Steuersatz'),
  defineText('Land'),
  defineText('Abrechnungsreferenz'),
  defineNumber('BVV-Position'),
  defineText('EU-Land u. UStID (Ursprung)'),
  defineNumber('EU-Steuersatz (Ursprung)'),
  defineNumber('Abw. Skontokonto'),
];
