import { wordSet } from '../words/token';

/** Verbs that start an action and are seldom nouns. */
export const PLAIN_VERBS = wordSet(`
  accept activate add adjust adopt analyse analyze announce apologise apologize apply appeal approve arrange ask
  assemble assign attach attend bake bathe begin bleed boil borrow bring build buy calculate calibrate cancel carry
  carve celebrate choose chop chuck claim clarify clean collect compare compile complete compose configure confirm
  congratulate connect consolidate consult continue convert convince coordinate create deactivate decide declutter
  decorate defrost de-ice deep-clean dehumidify delete deliver deploy descale destroy develop dig disable disconnect
  discuss disinfect dismantle dispose dispute distribute do donate double-check download drain draw earn eat edit empty
  enable enroll enrol enter erase examine explain explore feed fertilise fertilize fetch figure fill finalise finalize
  find finish fix fold follow fumigate gather get give go grab hang hem hide hire hoover identify implement improve inflate
  inform inquire inspect install insure introduce investigate invite join keep knit laminate learn leave lend listen
  locate lubricate make marinate measure meditate meet memorise memorize mend merge migrate mow negotiate notarize
  notify obtain organise organize pay pick pray preheat preorder pre-order prep prepare print proofread protect prune
  publish put quit re-book read reapply rearrange reattach rebook reboot rebuild recharge reconcile recycle redeem redo
  refill refinance refresh register reheat rehearse reimburse reinstall remind remove rename renew reorder reorganise
  reorganize repaint replace replant reply repot reprint reschedule reseal resend reserve reset resolve respond restart
  restock restore restring resubmit retake retrieve return revise rewrite rinse rotate rsvp sanitize save scrub see sell
  send settle sew sharpen shave shred simplify soak solve speak sterilise sterilize submit subscribe summarise summarize
  sweep take talk teach tell thank thaw tidy tighten transcribe translate try unblock unclog uninstall unload unlock unpack
  unplug unsubscribe upgrade upload validate verify visit wake wash wear weigh winterize wipe withdraw write
  e-mail email pick-up drop-off follow-up refuel deworm defrag dry-clean reinstate reactivate repay remember`);

/** Verbs that are often nouns too, so they start an action only where the words around them agree. */
export const NOUN_VERBS = wordSet(`
  address air alert answer archive audit back backup bag balance bill bin blend block blow book box brainstorm break brew
  brush budget bump burn call cash catch caulk change charge chase check chill circle clear clip close coil color comb
  contact cook copy count cover cross cut deal debug deposit design dm draft dress drill drink drive drop dry dump dust
  dye edge end estimate exchange exercise export facetime fax file film fit flip floss flush fly forward frame freeze fuel
  glue grade grease grill grind groom grout hand haul head heat help hit hold hook hose host hunt ice import invoice iron jog
  jot kill label launch lay let level lift light line list load lock log look lower mail map mark message mix mop mount
  move mulch nudge offer oil open order outline pack paint park patch peel phone photocopy photograph pin ping pitch
  place plan plant play plug polish pop post pot pour practice practise press price process program pull pump purchase
  push quote raise rake reach record refund release rent repair report request research review ride ring roast roll run
  salt sand scan schedule scoop scrape screw seal search season secure separate service set shampoo share shift ship shop
  shoot shovel show shut sign sketch slack slice sort sow spray stack stain stamp start steam stick stock stop store
  stretch strip study stuff suggest swap swing switch sync tag tape test text throw tie tip top toss touch tow track train
  transfer treat trim tune turn type update use vacuum venmo vote walk warm watch water wax weed whatsapp wind wire work
  workout wrap zelle`);

/** What someone says or thinks follows these. */
export const REPORTING_VERBS = wordSet(`
  say says said saying tell tells told think thinks thought reckon reckons know knows knew mention mentions mentioned
  hear heard notice noticed realize realise realized realised guess hope hopes wish feel feels felt believe mean means
  suggest suggests suggested promised wonder wondering bet swear swears claims sure seems remember remembered forgot
  figured learned learnt decided agreed confirm ensure recommends recommended warned explained`);

/** The present tense of verbs that tell how things are. */
export const STATE_VERBS = wordSet(`
  says thinks reckons knows likes loves hates wants needs owes prefers recommends suggests lives works closes opens
  starts begins ends finishes expires renews arrives leaves lands costs takes seems looks sounds feels smells tastes keeps
  goes comes gets makes gives means wears fits belongs runs helps uses leaks sells charges offers happens stays eats
  sleeps drinks turns hurts lasts does plays delivers accepts swears`);

export const IRREGULAR_PASTS = wordSet(`
  was were wasn't weren't had did didn't went said told saw made took came gave found thought knew felt kept lost met paid
  ran sent sold slept spent spoke stood taught threw woke won wore wrote ate bought broke brought built caught chose drank
  drove fell flew forgot grew heard held hung lent rode sang sat swam began became got left blew drew froze stole`);

/** Past participles that do not end in "ed". */
export const IRREGULAR_PARTICIPLES = wordSet(`
  done made cut paid sent put taken written drawn built sold set read hung sewn mown ready rid going started`);

/** These take a person and then a bare verb: "help Maya finish her essay". */
export const CAUSATIVE_VERBS = wordSet('help let have make watch see hear helps lets makes made helped sure');

export const CONTACT_VERBS = wordSet(
  'call ring phone text email e-mail message ask tell remind contact ping dm whatsapp warn inform notify know',
);
