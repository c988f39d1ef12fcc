import { wordSet } from '../words/token';

/** Everyday words of other languages in Latin letters, none of them common in English. Accents are left out. */
export const FOREIGN_WORDS = wordSet(`
  el los las una unos que y por para con mi mis tengo hay comprar llamar manana hoy necesito recuerdame tambien es esta del al
  le les des du une et je il elle nous pour avec dans sur pas est dois faut acheter appeler demain aujourd'hui chez mon ma mes au aux
  der das den dem ein eine einen und ich wir nicht mit fur muss ist morgen heute uhr kaufen anrufen noch auch zum zur beim bitte mich
  os uma nao com preciso tenho amanha hoje ligar meu minha voce da dos
  gli che di della devo domani oggi comprare chiamare alle sono anche
  het een ik niet moet naar voor ook kopen bellen vandaag
  och att jag ska inte og jeg skal ikke
  nie sie jest musze jutro kupic oraz ve bir icin yarin saya dan yang besok untuk
  hai hain mujhe karna karni kal aur ko ka ki ke mein baje lena nahi
  la de en un se lo e`);
