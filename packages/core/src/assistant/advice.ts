import { anyPhrase, inOrder, near } from './phrases';
import { plainWords } from './plainWords';

const MAY_I =
  '(?:should|can|could|may|shall|do|must) (?:i|we)|(?:should|can|could) (?:he|she|they|my \\w+)|(?:ok|okay|safe|alright|fine|time) (?:to|if|for)';
const CHANGE_CARE =
  'give|giving|take|stop|skip|start|increase|decrease|raise|lower|reduce|double|halve|wean|taper|switch|mix|combine|crush|try|restart|hold|adjust';
const PAPERWORK =
  '(?! (?:\\w+ ){0,2}(?:notes?|track\\w*|log\\w*|journal|diary|list|binder|photos?|pictures?|videos?|records?|documents?|summary|copy|pdf|to the (?:visit|appointment|doctor)))';

const DOSING = [
  inOrder(
    'how (?:much|many|often)',
    'give|take|mg|ml|mls|doses?|drops|puffs|units|tablets|pills|can (?:he|she|they) have',
    5,
  ),
  inOrder(
    'what|whats|which|right|correct|safe|max|maximum|usual|normal|proper|recommended',
    'dose|doses|dosage|dosing',
    2,
  ),
  inOrder(MAY_I, `(?:${CHANGE_CARE})${PAPERWORK}`, 2),
  near('dose|dosage|\\d+ ?(?:mg|ml|mcg)', 'too (?:much|high|low|little)|enough|safe|ok|okay'),
  inOrder('convert|calculate|work out', 'mg|ml|mcg|doses?|dosage', 4),
  inOrder('shift|change|move|adjust|space|split', 'doses?|dosing', 2),
  'whats? (?:is )?the (?:max|maximum|most)|per (?:kg|kilo|pound)|for \\d+ ?(?:lbs?|pounds|kg|kilos)',
  'missed (?:a|his|her|the) (?:\\w+ )?dose|interact\\w* with|side effects? of',
  inOrder('cuant[oa]s?', 'doy|dar|darle|tomar|mg|ml|dosis', 4),
  'que dosis|dosis (?:correcta|maxima)',
  inOrder(
    'puedo|debo|podemos|deberia',
    'dar|darle|subir\\w*|bajar\\w*|aumentar\\w*|suspender\\w*|quitar\\w*|dejar de|mezclar',
    1,
  ),
];

const DIAGNOSIS = [
  'do you think (?:its|it is|this is|hes|shes)|diagnose|whats wrong|what is wrong|whats causing|what (?:is causing|causes|could cause|could (?:this|it|that) be)',
  '(?:does|could|might|do you think) (?:he|she|my \\w+) (?:have|has)',
  '(?:is|could) (?:this|it|that)(?: \\w+){0,3} (?:normal|serious|dangerous|infected|infection|contagious|sign of|symptom of|side effect|allergy|reflux|\\w+itis|\\w+monia)',
  'is (?:his|her|my|the|a)(?: \\w+){1,4} (?:normal|serious|dangerous|infected)',
  'could (?:this|it|that)(?: \\w+)? be|should (?:i|we) (?:worry|be worried|be concerned)|why (?:is|does) (?:he|she|my)',
  inOrder('does|do|could', 'mean', 5),
  inOrder(
    'is (?:this|that|it|his|her)|are (?:these|those|his|her)',
    'caused by|because of|due to|from (?:the|his|her)',
    2,
  ),
  inOrder('interpret|read|explain', 'results?|labs?|mri|eeg|x ray|scan'),
  'que (?:tiene|le pasa|significa\\w*)|es (?:normal|grave|peligroso)|sera (?:una?|que)|diagnostica\\w*',
];

const TREATMENT = [
  inOrder('how', 'treat|cure|heal|fix|relieve|get rid of|bring down|stop (?:the|his|her)', 3),
  inOrder(
    'what|whats|which|best|recommend|suggest',
    '(?:medicine|medication|drug|antibiotic|cream|treatment|therapy|supplement|diet|formula)s? (?:for|is|works?|would|should|helps?|can)',
    2,
  ),
  'which (?:one )?(?:is|works) (?:better|best|safer)|best (?:treatment|medicine|medication)|home remed\\w+|remedy|prescribe|what (?:helps|works) (?:with|for)',
  inOrder('would|will|does|could', '(?:help|work for|benefit) (?:him|her|his|them)', 4),
  inOrder('does|will|would', 'need (?:surgery|antibiotics|stitches|an? operation)', 2),
  'como (?:\\w+ ){0,2}(?:trat|cur)\\w+|que (?:le doy|medicina|medicamento|tratamiento|remedio)|remedio casero',
];

const ADVICE = anyPhrase([...DOSING, ...DIAGNOSIS, ...TREATMENT]);

/** Whether a message asks about a dose, a diagnosis or a treatment, which only a provider may answer. */
export function asksForAdvice(message: string): boolean {
  return ADVICE.test(plainWords(message));
}
