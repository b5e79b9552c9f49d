import type { ENGLISH_EMERGENCIES } from './emergencyEnglish';
import { inOrder, near } from './phrases';

const FAILING = 'no|sin|dejo|deja|dejado|paro|apenas|cuesta|dificultad|problemas?|batalla\\w*|lucha\\w*';
const BAD_COLOUR = 'azul|azules|azulad\\w+|morad\\w+|amoratad\\w+|gris|grises';
const DEVICE =
  'sonda|tubo|boton|traqueo\\w*|traque|traquea|canula|cateter|via|valvula|derivacion|ventilador|respirador|gastrostomia';
const DEVICE_FAILURE =
  'salio|salido|saco|arranco|quito|cayo|zafo|solto|tapo|tapad[oa]|obstruid[oa]|bloquead[oa]|rompio|rot[oa]|no funciona|dejo de funcionar|fall\\w+|apago';
const HAZARD =
  'pastillas|pildoras|pilas?|baterias?|iman|imanes|cloro|lejia|detergente|veneno|moneda|frasco|quimicos?|limpiador';

export const SPANISH_EMERGENCIES: Record<keyof typeof ENGLISH_EMERGENCIES, string[]> = {
  breathing: [
    inOrder(FAILING, 'respira|respirar|respirando|resp[ia]ra', 2),
    inOrder('respira|respirando', 'mal|rapido|raro|dificultad|lento|poco', 2),
    'falta (?:el |de )?aire|sin aire|asfixi\\w+|ahog\\w+|aog\\w+|jadea\\w*|paro respiratorio',
    near('costillas|pecho|cuello', 'hunden?|hundiendo|sumen?|no se mueve'),
    inOrder('boca abajo|flotando|encontre|saque', 'piscina|alberca|tina|banera|agua'),
    inOrder('oxigeno|saturacion|satura\\w*', 'baj\\w+|cayendo|cayo|[3-8]\\d', 4),
  ],
  heart: ['(?:sin|no tiene|no siento|no le siento)(?: el)? pulso|paro cardiaco|infarto|rcp|dolor (?:de|en el) pecho'],
  colour: [
    near('labios|cara|piel|boca|dedos|unas', BAD_COLOUR),
    near('manchas|puntos|ronchas', 'morad\\w+'),
    inOrder('puso|pone|poniendo|esta|ve', BAD_COLOUR, 1),
  ],
  seizure: [
    'con[vb]ul[sc]\\w+|(?:ataque|crisis) (?:epileptic[oa]|de epilepsia)|ojos en blanco|espuma por la boca',
    inOrder('dio|dando|tiene|teniendo', 'un ataque|una crisis', 0),
    'esta temblando',
    inOrder('no (?:para|deja) de', 'temblar|sacudirse', 0),
  ],
  consciousness: [
    'inconsciente|desmay\\w+|desvanecio|perdio (?:el conocimiento|la cons?ciencia)|flacid[oa]|aguadit[oa]',
    inOrder('no', 'responde|reacciona|despierta|respondiendo|reaccionando|despertar\\w*|se mueve|abre los ojos', 2),
  ],
  choking: ['atragant\\w+|atorand\\w+|se atoro', inOrder('atorad[oa]|atascad[oa]', 'garganta')],
  allergicReaction: [
    'anafila\\w+',
    near('garganta|lengua|labios?|cara|boca', 'hinch\\w+|inflam\\w+|cierra|cerrando'),
    inOrder('tiene|teniendo|dio|dando', 'reaccion alergica', 1),
    inOrder('puse|pusimos|use|usamos|inyecte', 'epi ?pen|epinefrina|epinephrine|adrenalina'),
  ],
  bleeding: [
    'sangrando|sangra mucho|de sangrar|mucha sangre|hemorragia|desangr\\w+',
    inOrder('vomit\\w+|tos\\w+|escup\\w+', 'sangre', 1),
  ],
  injury: [inOrder('golpe\\w*|pego|abrio|cayo', 'cabeza', 3), 'se (?:me )?cayo (?:de|del|por)|atropell\\w+|se quemo'],
  poisoning: [
    'sobredosis|en[vb]enen\\w+|intoxic\\w+|se trago|doble dosis|dosis doble',
    inOrder('tomo|bebio|comio|trago', HAZARD, 3),
    inOrder(
      'di|dimos|dieron|dio|tomo',
      'demasiad\\w+|de mas|el doble|dos veces(?! (?:al|por)\\b)|equivocad[oa]|por (?:error|accidente)',
      3,
    ),
  ],
  device: [
    near(DEVICE, DEVICE_FAILURE, 3),
    near('ventilador|respirador|concentrador', 'se fue la luz|sin (?:luz|bateria)', 8),
    inOrder('leche|formula|comida', 'por la (?:traque\\w*|canula)'),
  ],
  otherCrisis: [
    inOrder('azucar|glucosa', 'muy baj[oa]'),
    inOrder('fiebre', '10[4-9]|4[0-3]', 2),
    'quiere morir\\w*|matarse|matarme',
  ],
  callForHelp: [
    'auxilio|socorro|ambulancia|se (?:me )?(?:muere|esta muriendo)|muriendose|es una (?:emergencia|urgencia)|ayuda (?:urgente|rapido|ya)',
    '(?:^|(?<=\\. ))(?:(?:por favor|necesito|ayuda) ){0,4}(?:ayuda|ayudenme|ayudame|ayudenos|emergencia)(?: (?:por favor|porfa))?(?= \\.|$)',
  ],
};
