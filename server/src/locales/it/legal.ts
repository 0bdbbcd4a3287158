import type { LegalTexts } from '../texts.js';

const whatDeletionRemoves =
  'Eliminando l’account rimuovi profilo, dati di accesso, foto, testi delle pizze, commenti, punti, medaglie, notifiche, segnalazioni e blocchi, oltre alla tua pizza e ai tuoi voti della settimana in corso. Le settimane concluse mantengono piazzamenti e voti con il nome «account eliminato». Conserviamo un registro delle decisioni di moderazione, senza il tuo nome.';

export const legal: LegalTexts = {
  rules: ({ operatorName, contactEmail }) => ({
    title: 'Regolamento',
    sections: [
      {
        heading: 'Chi può partecipare',
        body: `Fornada è una gara gratuita per chi cucina a casa, organizzata da ${operatorName}. Non è rivolta a chef o ristoranti. Usa un solo account a persona.`,
      },
      {
        heading: 'Le pizze in gara',
        body: 'Ogni sfida inizia il martedì alle 00:00 UTC e si chiude il lunedì alle 23:59:59 UTC. Partecipa con una pizza a settimana, con un massimo di quattro foto. Pizza e foto devono essere opera tua. Restano tue, e ci autorizzi a mostrarle su Fornada.',
      },
      {
        heading: 'Voti',
        body: 'Vota tutte le pizze che vuoi, una volta ciascuna e mai la tua. I voti sono definitivi, e gli altri partecipanti non vedono chi ha votato.',
      },
      {
        heading: 'Chi vince',
        body: 'Vince chi ha più voti e, a parità, la pizza inviata prima. Partecipare vale 10 punti, e i primi tre posti ne valgono altri 100, 60 e 30. Punti e medaglie sono gli unici premi e non hanno valore in denaro.',
      },
      {
        heading: 'Rispetto e lealtà',
        body: `Non tolleriamo contenuti offensivi, molestie, spam o voti truccati. Puoi segnalare qualsiasi pizza, commento o profilo e bloccare chiunque. La moderazione può nascondere contenuti, rimuovere voti truccati e sospendere account. Una pizza nascosta perde piazzamento e punti. Per contestare una decisione, scrivi a ${contactEmail}.`,
      },
      {
        heading: 'Apple e Google',
        body: 'Apple e Google non sono sponsor di questa gara e non vi sono coinvolte in alcun modo.',
      },
    ],
  }),
  privacy: ({ operatorName, operatorAddress, contactEmail }) => ({
    title: 'Informativa privacy',
    sections: [
      {
        heading: 'Chi siamo',
        body: `${operatorName}, ${operatorAddress}, gestisce Fornada ed è titolare del trattamento dei tuoi dati.`,
      },
      {
        heading: 'Cosa conserviamo',
        body: 'Per gestire la gara conserviamo il tuo indirizzo email, nome utente, foto e lingua, e un hash della tua password oppure il tuo identificativo di accesso Apple o Google. Conserviamo anche le tue pizze, i voti, i commenti, i punti, le medaglie, le notifiche, le segnalazioni e i blocchi, e il token push del tuo telefono. Ogni segnalazione include una copia del testo segnalato, che resta anche se il testo viene modificato o eliminato. Se accedi con Apple, conserviamo un token cifrato per scollegare Fornada dal tuo Apple Account quando elimini l’account. La posizione e gli altri metadati vengono rimossi dalle foto. Per limitare gli abusi, teniamo per qualche ora un hash del tuo indirizzo IP.',
      },
      {
        heading: 'Cosa vedono gli altri',
        body: 'Chi ha effettuato l’accesso vede il tuo nome utente, la foto, le pizze, i commenti, i punti e le medaglie. Chiunque abbia il link di una foto può aprirla. Gli altri partecipanti non vedono mai la tua email, i tuoi voti o le tue segnalazioni. La moderazione può vederli, per gestire segnalazioni, voti truccati e le tue richieste.',
      },
      {
        heading: 'Chi altro è coinvolto',
        body: 'Il nostro fornitore di posta recapita i tuoi codici. Apple o Google recapita le notifiche push e, se lo scegli, gestisce l’accesso. Se l’app si arresta, un rapporto tecnico può essere inviato a Sentry, senza la tua email o la tua password. Non mostriamo pubblicità e non vendiamo i tuoi dati.',
      },
      { heading: 'Eliminare i tuoi dati', body: whatDeletionRemoves },
      {
        heading: 'I tuoi diritti',
        body: `Puoi modificare il profilo ed eliminare l’account nelle Impostazioni. Per avere una copia dei tuoi dati, correggerli o opporti al loro uso, scrivi a ${contactEmail}. Puoi anche presentare reclamo alla tua autorità per la protezione dei dati.`,
      },
    ],
  }),
  deleteAccount: ({ contactEmail }) => ({
    title: 'Elimina il tuo account',
    sections: [
      {
        heading: 'Nell’app',
        body: 'Apri Profilo, poi Impostazioni, e tocca Elimina account. Scrivi il tuo nome utente per confermare. L’effetto è immediato e definitivo.',
      },
      {
        heading: 'Senza l’app',
        body: `Scrivi a ${contactEmail} dall’indirizzo email del tuo account, indicando il tuo nome utente. Verificheremo che l’account sia tuo, poi lo elimineremo.`,
      },
      { heading: 'Cosa viene eliminato', body: whatDeletionRemoves },
    ],
  }),
};
