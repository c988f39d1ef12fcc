import { phrase } from '../words/phrase';
import { wordSet } from '../words/token';

const MEALS = '(lunch|dinner|breakfast|brekkie|brunch|supper|coffee|drinks|tea|beers|pints)';

/** With a date, these make an event wherever they stand in the thought. */
export const MEETING_WORD = phrase(`
  meet | meeting[s] | meetup | meet-up | call | appointment[s] | interview[s] | party | class[es] | ${MEALS} (date|with)`);

/** With a date, these make an event when the thought names them and is not a chore about them. */
export const OCCASIONS = wordSet(`
  meeting meetings meetup appointment appointments call interview party class classes lunch dinner breakfast brekkie
  brunch supper drinks coffee dentist vet doctor doctor's doctors dr gp physio orthodontist optometrist optician
  pediatrician paediatrician dermatologist chiropractor chiro therapist therapy counselling counseling checkup check-up
  physical haircut massage surgery ultrasound mri consultation consult session lesson lessons lecture seminar tutorial
  workshop webinar conference standup stand-up sync huddle retro kickoff catch-up catchup check-in one-on-one 1:1 demo
  presentation orientation training practice rehearsal recital audition game match tournament concert gig show play
  performance wedding funeral reception ceremony graduation reunion shower barbecue bbq cookout picnic potluck
  playdate sleepover date gala fundraiser festival fair parade visit viewing tour trip vacation holiday retreat flight
  exam midterm birthday anniversary reservation reservations club yoga pilates zumba church mass services hearing
  event night evening hangout get-together gathering celebration zoom housewarming assembly screening inspection fitting`);

/** Words that commonly stand before an occasion or a bill: they show where its name begins. */
export const NAME_STARTERS = wordSet(`
  team staff board client project budget design sales marketing product planning strategy review status kickoff weekly
  monthly quarterly annual group study parent parents teacher school pta hoa committee council work office family video
  phone conference zoom teams skype job dentist dental doctor doctor's doctors eye ear skin hair nail blood test flu vet
  gp physio physical therapy speech orthodontist pediatrician dermatologist haircut massage spa bank tax visa passport
  birthday dinner lunch coffee breakfast pool block holiday christmas halloween retirement engagement surprise leaving
  housewarming farewell baby bridal book soccer football footy netball basketball baseball hockey tennis cricket rugby golf
  swim swimming dance ballet piano guitar violin music art pottery cooking yoga pilates spin gym karate judo gymnastics
  welcome uniform induction wrestling boxing smog tuition scouts hours nanny choir band math maths chem chemistry biology history english spanish french german driving tutoring evening follow-up
  car home health insurance credit card electric electricity gas water internet library lab final wifi gate door garage`);

/** Verbs with which an occasion is attended, not prepared for. */
export const ATTENDING = phrase(`
  (go|going|come|head) (out|over)? (to|for) | attend | have | host | see | visit | catch up | (get|grab|do) ${MEALS} with |
  hang out | facetime | zoom | skype | chat with | (speak|talk) with`);

/** Words that tell which half of the day a bare hour is in. */
export const EVENING_WORDS = wordSet(`
  dinner supper party drinks night evening concert gig movie movies cinema theatre theater pub bar bedtime bed karaoke
  gala sleepover fireworks trivia show pints beers`);
export const MORNING_WORDS = wordSet('wake breakfast brekkie brunch sunrise alarm morning');
