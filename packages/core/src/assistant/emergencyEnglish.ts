import { inOrder, near, oneOf } from './phrases';

const NOT = 'not|no|isnt|arent|aint|wont|cant|cannot|couldnt|doesnt|dont|didnt|hasnt|unable|never';
const FAILING = `${NOT}|stop\\w*|quit|barely|hardly|struggl\\w+|trouble|difficulty|fighting`;
const CHILD = 'he|she|hes|shes|they|theyre|him|her|baby|son|daughter|child|kid';
const BECOMING = 'turn\\w*|going|goes|went|gone|gets|getting|look\\w*';
const FACE = 'lips?|face|skin|mouth|tongue|fingers?|fingertips|nails';
const BAD_COLOUR = 'blue|blueish|bluish|purple|gr[ae]y|gr[ae]yish|dusky|ashen|mottled';
const OXYGEN = 'sats?|satting|saturations?|spo2|o2|oxygen|pulse ox';
const DEVICE =
  '(?:g|gj|j|ng|nj|peg|feeding)?tube|button|mic ?key|peg|gj|trach|tracheostomy|tracheotomy|picc|broviac|hickman|port|(?:central|his|her|the|iv) line|catheter|shunt|vent|ventilator|airway';
const DEVICE_FAILURE =
  'dislodged|displaced|blocked|plugged|clogged|occluded|broke|broken|snapped|cracked|fail\\w*|malfunction\\w*|disconnected|not working|isnt working|stopped|wont go|leaking blood';
const MEDICINE =
  'meds?|medicines?|medications?|pills?|tablets?|doses?|dosed|insulin|tylenol|ibuprofen|\\w+(?:azepam|azolam|azam|fen|phen|idine|cetam|barbital|phine|codone)|keppra|onfi';
const MACHINE = 'vent|ventilator|bipap|concentrator';
const WATER = 'pool|bath|bathtub|tub|water|pond|lake';
const HAZARD =
  'batter(?:y|ies)|magnets?|bleach|detergent|pods?|cleaner|cleaning|chemicals?|antifreeze|sanitizer|mouthwash|alcohol|thc|cannabis|gummies|vitamins|coin|pills|bottle of|whole bottle|vape|nicotine|edibles?|poison';

/** By kind of emergency. A false alarm costs a reworded message and a miss may cost far more, so these lean wide. */
export const ENGLISH_EMERGENCIES = {
  breathing: [
    inOrder(FAILING, 'breathing|breathe|breathes|breath|get(?:ting)? (?:any |enough )?air', 2),
    inOrder('hard|harder', 'breathe|breath', 2),
    inOrder(
      'breathing|breaths?',
      'stop\\w*|fast|rapid|shallow|slow|slowly|weird|funny|strange\\w*|labou?red|hard|wrong',
      2,
    ),
    'short(?:ness)? of breath|(?:labou?red|shallow|rapid) breathing|respiratory (?:distress|arrest|failure)',
    inOrder('paus\\w+|gaps?|holding', 'breaths?|breathing', 2),
    'gasp\\w*|grunting|gurgling|suffocat\\w+|stridor|retract\\w+|apneic|apnoeic|drown\\w*|(?:is|hes|shes|still|started) wheezing|wheezing (?:badly|really|so)|asthma attack',
    near('ribs|chest|neck', '(?:sucking|pulling|caving|sinking) in|not (?:moving|rising)|isnt (?:moving|rising)'),
    inOrder(OXYGEN, 'drop\\w*|fall\\w*|crash\\w*|plummet\\w*|low|[3-8]\\ds?|wont come up|ran out', 4),
    'desatting|desaturating',
    inOrder('face ?down|floating|submerged|at the bottom', WATER),
    inOrder('found|pulled', `(?:in|out of|from) (?:the|a|our) ${oneOf(WATER)}`, 2),
  ],
  heart: [
    'no (?:pulse|heart ?beat)|cardiac arrest|heart attack|chest pains?|cpr',
    inOrder(NOT, 'a pulse|(?:his|her) pulse|heart ?beat', 2),
    inOrder('heart', 'stopped|racing|not beating', 2),
  ],
  colour: [
    near(FACE, BAD_COLOUR),
    inOrder(BECOMING, `${BAD_COLOUR}|white`, 2),
    inOrder(CHILD, BAD_COLOUR, 1),
    near('rash|spots|dots|blotches', `purple|${inOrder(NOT, 'fade|fading|blanch\\w*', 1)}`, 6),
    'petechiae|purpura|(?:ice|freezing) cold|cold to the touch',
    'cyanotic|cyanosis|clammy|(?:very|really|so|deathly) pale|pale and',
  ],
  seizure: [
    'seiz\\w+|convuls\\w+|status epilepticus|tonic clonic|grand mal|foaming|having (?:a|another) fit|(?:is|hes|shes|been|started|still|keeps) fitting',
    near('shaking|jerking|twitching', 'stop|uncontrollabl[ey]|all over|whole body|stiff|minutes|mins?', 4),
    inOrder('eyes', 'roll\\w* (?:back|up)', 2),
    inOrder('gave|given|used', 'diastat|valtoco|nayzilam|midazolam|rescue (?:med\\w*|dose)'),
  ],
  consciousness: [
    'unresponsive\\w*|(?:un|non) ?(?:responsive|conscious)|unconscious\\w*|passed out|passing out|blacked out|knocked out|out cold|(?:wont|cant) get up|fainted|collaps\\w+|lifeless|lethargic|coma',
    inOrder(NOT, 'respond|responds|responding|responsive|conscious|react|reacting|rouse|arouse', 1),
    inOrder(
      'wont|cant|cannot|not|isnt|unable|hard|difficult|barely',
      'wake|waking|wakin|woken|awaken|stay awake|com(?:e|ing) (?:round|around)',
      3,
    ),
    inOrder(FAILING, 'open(?:ing)? (?:his|her|their) eyes|keep (?:his|her|their) eyes open', 3),
    inOrder(CHILD, '(?:not|isnt) moving|wont move|stopped moving', 1),
    inOrder(`${BECOMING}|is|hes|shes|and|all`, 'limp|floppy', 1),
    'los[ts]\\w* conscious\\w*|stopped responding|stroke right now|having a stroke|face is drooping',
  ],
  choking: [
    'choking|choked|chokes|aspirating|just aspirated|(?:is|hes|shes) gagging|(?:cant|cannot) (?:make a sound|cough|cry)',
    inOrder('stuck|lodged|caught', 'throat|airway|windpipe'),
    inOrder('formula|milk|food|feeds?|vomit', '(?:out of|from|in|into|down) (?:the|his|her) (?:trach|lungs?|airway)'),
  ],
  allergicReaction: [
    'anaphyla\\w+',
    near('throat|tongue|lips?|face|mouth', 'swell\\w*|swollen|closing|tight|puff\\w+|getting (?:big|bigger)|huge'),
    inOrder('having|severe|bad', 'allergic reaction|reaction to', 2),
    near('hives', 'all over|covered|spreading|everywhere|wheez\\w+|vomit\\w*|throwing up', 4),
    inOrder(
      'gave|give|given|used|use|using|injected',
      'epi ?pen|epi|epinephrine|adrenaline|auvi ?q|narcan|naloxone|glucagon',
    ),
  ],
  bleeding: [
    near(
      'bleeding|bleeds?|nosebleed|blood',
      `${oneOf(NOT)} stop\\w*|everywhere|all over|heavily|badly|gushing|pouring|spurting|soak\\w+`,
      7,
    ),
    'deep (?:cut|gash|wound)',
    inOrder('vomit\\w*|thr[eo]w\\w* up|cough\\w*|puk\\w+|spitting', 'blood', 2),
    '(?:is|hes|shes|keeps|still|started|heavy) bleeding|bleeding (?:a lot|from|out)|(?:lots?|pool) of blood(?! (?:tests?|work|draws?))|so much blood|ha?emorrhaging',
    inOrder('blood', '(?:from|out of|in) (?:the|his|her) (?:trach|mouth|ears?)', 2),
  ],
  injury: [
    inOrder('hit|banged|bumped|smacked|cracked|struck|split|landed on|fell on', 'head|skull', 2),
    inOrder(
      'fell|fallen|dropped',
      'stairs|window|off (?:the|his|her|a)|out of (?:the|his|her|a|bed)|from (?:the|his|her|a)',
      2,
    ),
    'head (?:injury|wound|trauma)|hit by a|car (?:crash|accident)|badly burn\\w+|bad burn|scalded|electrocuted|under ?water|(?:slipped|went) under|(?:dog|snake) (?:bit|bite|attacked)|bone is sticking',
  ],
  poisoning: [
    'overdos\\w+|od(?:ed|d)|poison\\w*|ingested|double dos\\w+',
    inOrder('swallowed|drank|ate|eaten|drunk|got into|chewed', `${HAZARD}|${MEDICINE}`, 4),
    inOrder('gave|given|took|taken|got', 'too (?:much|many)|double|the wrong|(?:ten|10) times', 3),
    inOrder('gave|given|swallowed|drank', 'instead of|by (?:mistake|accident)|on accident', 7),
    inOrder(
      'took|got',
      `${oneOf(MEDICINE)} by (?:mistake|accident)|(?:sisters?|brothers?|my|someone elses) ${oneOf(MEDICINE)}(?! list)`,
    ),
    // No list holds every medicine's name, so whatever was given twice counts.
    inOrder('gave|given|took|dosed', '(?:twice|(?:two|2) times)(?! (?:a|per|daily)\\b)|(?:an extra|a second) dose', 5),
    inOrder('accident\\w*|mistakenly', 'gave|took|doubled|swallowed', 1),
    inOrder('doubled', 'dose|meds?'),
    'swallowed (?:a|an|some|something)',
  ],
  device: [
    inOrder(DEVICE, DEVICE_FAILURE, 3),
    inOrder(
      DEVICE,
      '(?:came|come|coming|fell|fallen|popped|pulled|slipped|ripped|is) out|(?:got|was|been) (?:pulled|yanked|ripped|cut)',
      2,
    ),
    `${oneOf(DEVICE)}s? out`,
    inOrder('pulled|ripped|yanked|tore|cut|bit through|coughed (?:out|up)', DEVICE),
    inOrder(MACHINE, 'alarm\\w*|shut (?:off|down)|died', 4),
    near(MACHINE, '(?:no|lost) power|power (?:is |went |just went )?out', 8),
    inOrder(inOrder(MACHINE, 'battery'), 'die|low|empty|running out|\\d+ min\\w*', 4),
    inOrder('blocked|plugged|clogged|dislodged|broken', DEVICE, 1),
    inOrder(inOrder(NOT, DEVICE), 'back in', 1),
    near('shunt', 'vomiting|throwing up|headache|sleepy|drowsy|swollen|bulging', 8),
    near('soft spot|fontanell?e', 'bulging'),
    near('fever', 'central line|picc|broviac|hickman|port|stiff neck', 10),
    'decannulated|mucus plug|(?:cant|cannot|unable to) suction',
  ],
  otherCrisis: [
    inOrder('sugar|glucose', 'crash\\w*|(?:very|really|so|too|dangerously) low|is [1-5]\\d'),
    inOrder('fever|temp|temperature', '10[4-9]|4[0-3]', 2),
    'adrenal crisis|septic|suicid\\w+|(?:kill|hurt) (?:my|him|her)self|wants? to die',
  ],
  callForHelp: [
    '911|9 1 1|(?:call|dial|ring|calling|phone) (?:999|112|000|111)|ambulance|paramedics?|sos|dying|dead',
    '(?:this is|its|it is|is this|is it|having|have) an? (?:\\w+ )?emergency(?! (?:plan|contacts?|summary|bag|kit))|medical emergency',
    '(?:^|(?<=\\. ))(?:(?:please|pls|plz|omg|oh god|someone|somebody|i|we|need) ){0,4}(?:help|emergency)(?: (?:me|us|him|her|please|pls|plz|now|quick|fast|help)){0,9}(?= \\.|$)',
    '(?:please|pls) hurry|need (?:a doctor|help|someone) (?:right )?now|some(?:one|body) help|help help|help (?:right )?now|something is (?:very|really|seriously) wrong',
    inOrder('should|need|taking|rushing', 'to (?:the )?(?:er|emergency room|a e)', 3),
  ],
};
