/**
 * English letter-to-sound rules, by first letter, as `pattern=phonemes`. At
 * each offset in a word the first matching pattern consumes its letters. In a
 * pattern, V is a vowel, C is a consonant, and E is a consonant followed by an
 * ending that lengthens the preceding vowel, as in "time" or "timing".
 */
export const SPELLING_RULES = {
  a: 'air|are$=EH RR, a[iy]=EY, (?<=^l)augh=AE F, augh|a[uw](?!a)|al(?=k)=AO, a(?=ll)=AO, (?<=VC+)ar(?=s?$)=AH RR, ar(?![aeiouyr])=AA RR, a(?=E|tion)=EY, ah?(?=s?$)(?<=V.*ah?)|^a(?=CV)=AH, ah=AA, a=AE',
  b: '(?<=m)b$=, b+=B',
  c: 'ch(?=r)|ck=K, ch=CH, ci(?=[ao])=SH, c(?=[eiy])=S, cc(?![eiy])|c=K',
  d: 'dge?=JH, d+=D',
  e: 'e[ae]r|ere$=IH RR, eigh=EY, e[ae]|ey$=IY, e[iy]=EY, e[uw]=UW, er(?![aeiouyr])=AH RR, (?<=[td])e(?=d$)|(?<=[csxz])e(?=s$)=IH, (?<=V.*)e(?=[sd]?$)=, e$|e(?=o)=IY, (?<=VC+)e|(?<=^[bdr])e(?=CVC+V)=AH, e=EH',
  f: 'f+=F',
  g: '^gh=G, gh|g(?=n$)=, g(?=e[sd]?$|e[nmo]|in$|y)=JH, g+=G',
  h: 'h(?=V)=HH, h=',
  i: 'igh|i(?=E|[nl]d$|gn)|(?<=^C+)ie(?=[sd]?$)=AY, ir(?![aeiouyr])=AH RR, ie|i$|i(?=[aou])=IY, i=IH',
  j: 'j=JH',
  k: '^k(?=n)=, k+=K',
  l: '(?<=[bcdfgkpt])le(?=s?$)=AH L, l+=L',
  m: 'm+=M',
  n: 'ng(?![aeiou])|n(?=[kg])=NG, n+=N',
  o: 'o[oau]r|ore$=AO RR, (?<=VC+)or(?=s?$)=AH RR, or(?![aeiouyr])=AO RR, oo=UW, ough=AO, oul(?=d)|ou(?=s$)=AH, ow(?=s?$)|o[aeh]|o(?=ing)=OW, o[uw]=AW, o[iy]=AO IY, o(?=E|s?$|l[dl]|CV)=OW, (?<=VC+)o=AH, o=AA',
  p: 'ph=F, p+=P',
  q: 'que$=K, qu=K W, q=K',
  r: '(?<=V)r+(?![aeiouyr])=RR, r+=R',
  s: 'sh=SH, s+ion=SH AH N, sc(?=[ei])=S, s+=S',
  t: 'tch=CH, tion=SH AH N, ture=CH AH RR, th(?=e)=DH, th=TH, t+=T',
  u: 'ur(?![aeiouyr])=AH RR, ^u(?=CV)=Y UW, u(?=ing)|u[ei]|u(?=CV|$)=UW, uy=AY, u=AH',
  v: 'v=V',
  w: 'wr=R, wh?=W',
  x: '^x=Z, x=K S',
  y: 'you=Y UW, y(?=E)|(?<=^C+)ye?$=AY, y(?=V)=Y, y(?=s?$)=IY, y=IH',
  z: 'z+=Z',
};

/** Radio words, letter names and common words that the rules mispronounce. */
export const IRREGULAR_WORDS = `
  :00=AH K L AA K, oclock=AH K L AA K, zero=Z IH R OW, one=W AH N, two=T UW,
  bravo=B R AA V OW, echo=EH K OW, foxtrot=F AA K S T R AA T,
  hotel=HH OW T EH L, juliett=JH UW L IY EH T, kilo=K IY L OW, lima=L IY M AH,
  november=N OW V EH M B AH RR, papa=P AA P AH, quebec=K W IH B EH K,
  sierra=S IY EH R AH, xray=EH K S R EY, bonanza=B AH N AE N Z AH,
  cherokee=CH EH R AH K IY, wind=W IH N D, downwind=D AW N W IH N D,
  upwind=AH P W IH N D, crosswind=K R AA S W IH N D, final=F AY N AH L,
  takeoff=T EY K AA F, touch=T AH CH, via=V AY AH, change=CH EY N JH,
  continue=K AH N T IH N Y UW, unable=AH N EY B AH L, able=EY B AH L,
  approved=AH P R UW V D, unknown=AH N N OW N, outside=AW T S AY D,
  extend=IH K S T EH N D, heading=HH EH D IH NG, ready=R EH D IY,
  approach=AH P R OW CH, follow=F AA L OW, hundred=HH AH N D R AH D,
  thousand=TH AW Z AH N D, roger=R AA JH AH RR, skyhawk=S K AY HH AO K,
  warrior=W AO R IY AH RR, calm=K AA M, fuel=F Y UW L,
  ty=T IY, te=T EH, ve=V,
  a=EY, b=B IY, c=S IY, d=D IY, e=IY, f=EH F, g=JH IY, h=EY CH, i=AY, j=JH EY,
  k=K EY, l=EH L, m=EH M, n=EH N, o=OW, p=P IY, q=K Y UW, r=AA RR, s=EH S,
  t=T IY, u=Y UW, v=V IY, w=D AH B AH L Y UW, x=EH K S, y=W AY, z=Z IY,
  the=DH AH, they=DH EY, there=DH EH RR, their=DH EH RR, that=DH AE T,
  this=DH IH S, to=T UW, do=D UW, who=HH UW, of=AH V, was=W AH Z, is=IH Z,
  are=AA RR, were=W AH RR, where=W EH RR, what=W AH T, want=W AA N T,
  have=HH AE V, said=S EH D, says=S EH Z, many=M EH N IY, any=EH N IY,
  now=N AW, how=HH AW, some=S AH M, come=K AH M, done=D AH N, none=N AH N,
  won=W AH N, money=M AH N IY, answer=AE N S AH RR, serious=S IH R IY AH S,
  queue=K Y UW, give=G IH V, move=M UW V, movie=M UW V IY, maybe=M EY B IY, your=Y AO RR`;

/** A second way to say a radio word. */
export const ALTERNATE_PRONUNCIATIONS = `
  three=T R IY, five=F AY F, niner=N AY N, papa=P AH P AA, quebec=K EH B EH K,
  via=V IY AH`;
