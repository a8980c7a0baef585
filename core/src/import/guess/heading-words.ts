import { vocabulary } from '../words';

export const READING = vocabulary(`
  *reading *readings read reads dial odometer cumulative index *stand *stände *standen *stande ablesung abgelesen relevé*
  lectura* lettura letture leitura* *ställning aflæsning avlesning *lukema stan odczyt* wskazanie stav odečet *állás
  endeks citire показани* показник* *指針 *读数`);

/** Names the device, and so a column of readings or of meters' names. */
export const METER = vocabulary(`
  meter meters counter register device sensor entity channel utility service *z.hler *zaehler z.hlern* z.hlerart
  meternummer teller compteur contador medidor contatore m.tare m.ler mittari licznik měřidlo *mérő contor sayaç
  счетчик лічильник услуга послуга`);

export const USE = vocabulary(`
  use used usage* consum* conso consomm* diff* delta change increase units volume quantity *verbrauch* *verbruik*
  verschil écart diferen* *f.rbrukning *forbrug *forbruk *kulutus zu.ycie różnica spot.eba rozdíl fogyasztás tüketim
  расход* потреблен* разница спожи* різниця *使用量 *用量`);

export const MONEY = vocabulary(`
  cost* price* paid pay payment* due fee fees vat tax balance credit debit spend spent rent money pence cents standing
  *kosten* *preis* *betrag bezahlt *zahlung* abschlag *geb.hr* miete guthaben kontostand saldo *prijs bedrag betaald
  voorschot coût* prix montant payé precio importe pago pagado prezzo importo pagato spesa custo preço *pris kostnad*
  belopp beløb hinta koszt* cena kwota *opłat* zapła* částka záloha platba ár díj összeg tutar fiyat preț
  сумма сума цена ціна стоимость вартість оплат* сплат* начислено нараховано *料金 *金额 *费
  eur euro euros usd gbp chf pln czk sek nok dkk huf ron rub uah inr aud cad nzd zł kč kr руб грн dollars pounds`);

/** As often the name of a zone or of a counter as of money. */
export const PERHAPS_MONEY = vocabulary(`
  amount bill bills billed invoice charge charges rate rates tarif* tarief taryfa rechnung rekening factur* тариф`);

export const TOTAL = vocabulary(`
  total* sum net combined gesamt* summe totaal somme suma razem celkem totalt yhteensä összesen toplam итого всего разом`);

/** Figures that are never a meter's, whatever else their heading says. */
export const NOT_METERED = vocabulary(`
  *temp temper* *temperat* температур* °* degree* graaddag* gradtag* hdd cdd humid* pressure volt* weather
  k_w *watt *watts max min avg average mean per pro_tag par_jour *schnitt gemiddeld* moyenne promedio średni* průměr средн*
  forecast project* predict* prognose hochrechnung budget target percent* prozent *factor *faktor multiplier calori*
  brennwert zustandszahl days tage dagen jours días giorni dagar dni дней duration dauer`);

/** Figures that tell rows or things apart. */
export const NUMBERING = vocabulary(`
  id no nr num number № lp row serial account ean mpan mprn cups code *nummer numéro номер week wk kw woche semaine`);

/** Says nothing of which meter it is. */
export const FILLER = vocabulary(`
  value values wert waarde valeur valor valore значение state current present new aktuell neu huidig* текущ* поточн*
  tarif* tarief rate of the de du van sheet* tabelle* blad* feuil* hoja* foglio* arkusz* лист* data daten log`);
