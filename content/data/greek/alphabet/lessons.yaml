- headword: alpha
  symbol: Α α
  kind: vowel
  minLevel: 1
  child: La première lettre grecque. Elle se lit « a », comme dans « ami ».
  text: "Première lettre de l'alphabet. Cette voyelle note un « a », bref ou long : l'écriture ne montre pas la différence. Suivie d'un iota, elle forme la diphtongue αι, lue « aï »."
  example: ἀρχή se lit « ar-kè » et veut dire « commencement ».
  words: [ἀρχή, ἀγαθός, ἀνήρ]
- headword: bêta
  symbol: Β β
  kind: consonant
  minLevel: 1
  child: Elle se lit « b », comme dans « ballon ». Avec alpha, elle a donné le mot « alphabet ».
  text: Deuxième lettre, prononcée « b ». Les éditions françaises l'impriment souvent ϐ à l'intérieur d'un mot. En grec moderne, elle se prononce « v ».
  example: βασιλεύς se lit « ba-ssi-leuss » et veut dire « roi ».
  words: [βασιλεύς, βούλομαι]
- headword: gamma
  symbol: Γ γ
  kind: consonant
  minLevel: 1
  child: Elle se lit toujours « g » comme dans « gâteau », jamais comme dans « girafe ».
  text: "Troisième lettre, prononcée comme un « g » dur, même devant ε, η et ι. Devant γ, κ, ξ ou χ, elle se lit « n » : ἄγγελος, « messager », a donné « ange »."
  example: γῆ se lit « guè » et veut dire « terre ».
  words: [γῆ, γράφω, γυνή]
- headword: delta
  symbol: Δ δ
  kind: consonant
  minLevel: 1
  child: Elle se lit « d », comme dans « dauphin ». Sa majuscule est un triangle.
  text: Quatrième lettre, prononcée « d ». La forme triangulaire de sa majuscule a fait donner son nom à l'embouchure du Nil, puis à celle d'autres fleuves.
  example: δύο se lit « du-o » et veut dire « deux ».
  words: [δύο, δύναμις, δίδωμι]
- headword: epsilon
  symbol: Ε ε
  kind: vowel
  minLevel: 1
  child: Elle se lit « é », comme dans « été ». Sa minuscule ressemble à un 3 retourné.
  text: Cinquième lettre. Cette voyelle toujours brève se prononce « é » ; son nom signifie « e simple ». Elle entre dans les diphtongues ει, lue « eï », et ευ, lue « eu ».
  example: ἐγώ se lit « é-gô » et veut dire « moi ».
  words: [ἐγώ, ἔργον, ἔχω]
- headword: zêta
  symbol: Ζ ζ
  kind: consonant
  minLevel: 1
  child: "Elle fait deux sons collés : « dz ». Sa majuscule ressemble à notre Z."
  text: Sixième lettre. C'est une consonne double, lue « dz » dans les classes ; à Athènes, à l'époque classique, elle se prononçait sans doute « zd ».
  example: ζῷον se lit « dzô-onn » et veut dire « animal ».
  words: [ζῷον, ζωή]
- headword: êta
  symbol: Η η
  kind: vowel
  minLevel: 1
  child: Elle se lit « è », comme dans « fête ». Attention, sa majuscule ressemble à notre H !
  text: Septième lettre. Cette voyelle toujours longue se prononce « è ». Il ne faut confondre ni sa majuscule avec le H latin, ni sa minuscule avec un n.
  example: ἡμέρα se lit « hè-mé-ra » et veut dire « jour ».
  words: [ἡμέρα, ἤδη]
- headword: thêta
  symbol: Θ θ
  kind: consonant
  minLevel: 1
  child: Ce rond barré se lit « t ». En français, il devient « th », comme dans « théâtre ».
  text: Huitième lettre. Elle notait un « t » suivi d'un souffle et se lit simplement « t » dans les classes françaises. On la transcrit « th ».
  example: θεός se lit « té-oss » et veut dire « dieu ».
  words: [θεός, ἄνθρωπος, τίθημι]
- headword: iota
  symbol: Ι ι
  kind: vowel
  minLevel: 1
  child: Elle se lit « i », comme dans « île ». On ne met pas de point dessus.
  text: Neuvième lettre. Cette voyelle, brève ou longue, se prononce « i ». Comme c'est la plus petite des lettres, « pas un iota » signifie « pas le moindre détail ».
  example: ἵνα se lit « hi-na » et veut dire « pour que ».
  words: [ἵνα, φίλος, ἵππος]
- headword: kappa
  symbol: Κ κ
  kind: consonant
  minLevel: 1
  child: Elle se lit « k », comme dans « koala ».
  text: Dixième lettre, toujours prononcée « k ». Les Romains l'ont transcrite par un c, si bien que κινέω, « mouvoir », se retrouve dans « cinéma ».
  example: καλός se lit « ka-loss » et veut dire « beau ».
  words: [καλός, κακός, κινέω]
- headword: lambda
  symbol: Λ λ
  kind: consonant
  minLevel: 1
  child: Elle se lit « l », comme dans « lune ». Sa majuscule ressemble à une tente.
  text: Onzième lettre, prononcée « l ». Sa majuscule se distingue de Α et de Δ par l'absence de barre horizontale.
  example: λόγος se lit « lo-goss » et veut dire « parole ».
  words: [λόγος, λύω, λέγω]
- headword: mu
  symbol: Μ μ
  kind: consonant
  minLevel: 1
  child: Elle se lit « m », comme dans « maman ».
  text: Douzième lettre, prononcée « m ». Elle ne rend jamais nasale la voyelle qui la précède. En sciences, sa minuscule est le symbole du préfixe « micro- ».
  example: μικρός se lit « mi-kross » et veut dire « petit ».
  words: [μικρός, μέγας, μόνος]
- headword: nu
  symbol: Ν ν
  kind: consonant
  minLevel: 1
  child: Elle se lit « n », comme dans « nid ». Attention, sa minuscule ressemble à notre v !
  text: "Treizième lettre, prononcée « n », même en fin de syllabe : -ον se lit comme dans « bonne ». Sa minuscule pointue se distingue de υ, qui est arrondi."
  example: νῦν se lit « nunn » et veut dire « maintenant ».
  words: [νῦν, ὄνομα, νόμος]
- headword: xi
  symbol: Ξ ξ
  kind: consonant
  minLevel: 1
  child: Elle se lit « ks », comme dans « taxi ». Sa majuscule est faite de trois traits.
  text: "Quatorzième lettre. Cette consonne double se prononce toujours « ks » et remplace κ, γ ou χ suivis d'un sigma : ἄγω fait au futur ἄξω."
  example: ξένος se lit « ksé-noss » et veut dire « étranger ».
  words: [ξένος, δόξα]
- headword: omicron
  symbol: Ο ο
  kind: vowel
  minLevel: 1
  child: Elle se lit « o », sans traîner. Son nom veut dire « petit o ».
  text: Quinzième lettre. Cette voyelle toujours brève se prononce « o ». Elle entre dans les groupes ου, lu « ou », et οι, lu « oï ».
  example: ὄνομα se lit « o-no-ma » et veut dire « nom ».
  words: [ὄνομα, ὀλίγος, ὅλος]
- headword: pi
  symbol: Π π
  kind: consonant
  minLevel: 1
  child: Elle se lit « p », comme dans « papa ». Elle ressemble à une petite table.
  text: Seizième lettre, prononcée « p ». En mathématiques, sa minuscule désigne le rapport de la circonférence d'un cercle à son diamètre.
  example: πόλις se lit « po-liss » et veut dire « cité ».
  words: [πόλις, πατήρ, παῖς]
- headword: rhô
  symbol: Ρ ρ
  kind: consonant
  minLevel: 1
  child: Elle se lit « r », comme dans « rose ». Attention, elle ressemble à notre P !
  text: Dix-septième lettre, prononcée « r » ; les Anciens la roulaient. Au début d'un mot, elle porte un esprit rude, d'où le « rh » de « rhume » et de « rhétorique ».
  example: ῥόδον se lit « ro-donn » et veut dire « rose ».
  words: [ῥόδον, ὁράω]
- headword: sigma
  symbol: Σ σ ς
  kind: consonant
  minLevel: 1
  child: Elle siffle comme dans « serpent ». À la fin d'un mot, elle s'écrit ς.
  text: Dix-huitième lettre, prononcée « s », même entre deux voyelles. Sa minuscule s'écrit σ au début et à l'intérieur d'un mot, ς à la fin.
  example: σῶμα se lit « sô-ma » et veut dire « corps ».
  words: [σῶμα, μέσος, φύσις]
- headword: tau
  symbol: Τ τ
  kind: consonant
  minLevel: 1
  child: Elle se lit « t », comme dans « tortue ».
  text: "Dix-neuvième lettre, toujours prononcée « t », même devant un iota. Là où d'autres dialectes ont σσ, l'attique a souvent ττ : πράττω pour πράσσω."
  example: τρόπος se lit « tro-poss » et veut dire « manière ».
  words: [τρόπος, τότε, τίς]
- headword: upsilon
  symbol: Υ υ
  kind: vowel
  minLevel: 1
  child: Elle se lit « u », comme dans « lune ». Elle est devenue notre « i grec ».
  text: Vingtième lettre. Cette voyelle, brève ou longue, se prononce « u » et se transcrit « y » hors des diphtongues. En attique, elle porte toujours l'esprit rude au début d'un mot.
  example: ὕδωρ se lit « hu-dôr » et veut dire « eau ».
  words: [ὕδωρ, ὑπέρ, ὑπό]
- headword: phi
  symbol: Φ φ
  kind: consonant
  minLevel: 1
  child: Elle se lit « f ». En français, elle devient « ph », comme dans « photo ».
  text: Vingt et unième lettre. Elle notait un « p » suivi d'un souffle, devenu « f » à l'époque romaine ; c'est ainsi qu'on la lit en classe. On la transcrit « ph ».
  example: φίλος se lit « fi-loss » et veut dire « ami ».
  words: [φίλος, φύσις, φέρω]
- headword: khi
  symbol: Χ χ
  kind: consonant
  minLevel: 1
  child: Elle ressemble à notre X, mais se lit « k », comme au début de « chorale ».
  text: Vingt-deuxième lettre. Elle notait un « k » suivi d'un souffle et se lit « k » dans les classes françaises. On la transcrit « ch » ou « kh ».
  example: χρόνος se lit « kro-noss » et veut dire « temps ».
  words: [χρόνος, χείρ, ἀρχή]
- headword: psi
  symbol: Ψ ψ
  kind: consonant
  minLevel: 1
  child: Elle se lit « ps ». Elle ressemble au trident du dieu de la mer.
  text: "Vingt-troisième lettre. Cette consonne double se prononce « ps » et remplace π, β ou φ suivis d'un sigma : γράφω fait au futur γράψω."
  example: ψυχή se lit « psu-kè » et veut dire « âme ».
  words: [ψυχή, γράφω]
- headword: oméga
  symbol: Ω ω
  kind: vowel
  minLevel: 1
  child: La dernière lettre grecque. Elle se lit « ô », en faisant durer le son.
  text: Vingt-quatrième et dernière lettre. Cette voyelle note un « o » toujours long ; son nom signifie « grand o ». Elle termine la plupart des verbes dans le dictionnaire.
  example: λέγω se lit « lé-gô » et veut dire « je dis ».
  words: [λέγω, ὡς, σῶμα]
- headword: esprit doux
  symbol: ἀ
  kind: sign
  minLevel: 2
  child: Cette petite virgule sur la première voyelle d'un mot ne change pas le son.
  text: Signe en forme d'apostrophe, placé sur une voyelle initiale qui se prononce sans aspiration. Il se met sur la seconde voyelle d'une diphtongue et à gauche d'une majuscule.
  example: ἀνήρ se lit « a-nèr » et veut dire « homme ».
  words: [ἀνήρ, ἐγώ, αὐτός]
- headword: esprit rude
  symbol: ἁ
  kind: sign
  minLevel: 2
  child: Ce petit c sur une voyelle demande de souffler, comme pour faire de la buée.
  text: Signe ouvert vers la droite, qui marque une aspiration au début du mot. Le français le rend par un h, comme dans « hydraulique » ou « hétérogène ».
  example: ὅλος se lit « ho-loss » et veut dire « entier ».
  words: [ὅλος, ὕδωρ, ἕτερος]
- headword: accent aigu
  symbol: ά
  kind: sign
  minLevel: 2
  child: Ce petit trait qui monte montre la syllabe où la voix des Grecs montait.
  text: Il marque une montée de la voix et ne change pas le timbre de la voyelle. Il se place sur l'une des trois dernières syllabes, mais sur l'une des deux dernières si la finale est longue.
  example: "ἄνθρωπος, « homme », devient ἀνθρώπου au génitif : la finale longue attire l'accent."
  words: [ἄνθρωπος, λόγος, θεός]
- headword: accent grave
  symbol: ὰ
  kind: sign
  minLevel: 2
  child: Ce petit trait qui descend se met seulement sur la dernière syllabe d'un mot.
  text: Il remplace l'aigu de la dernière syllabe quand un autre mot accentué suit sans ponctuation. Les dictionnaires donnent donc toujours le mot avec l'aigu.
  example: καλός devient καλὸς dans καλὸς ἀνήρ, « un bel homme ».
  words: [καλός, καί]
- headword: accent circonflexe
  symbol: ᾶ
  kind: sign
  minLevel: 2
  child: Cette petite vague montre que la voix montait puis descendait sur la même voyelle.
  text: Il marque une montée puis une descente de la voix. Il ne porte que sur une voyelle longue ou une diphtongue, dans l'une des deux dernières syllabes.
  example: "σῶμα, « corps », devient σώματος au génitif : le circonflexe ne remonte pas à la troisième syllabe."
  words: [σῶμα, γῆ, πρῶτος]
- headword: iota souscrit
  symbol: ᾳ
  kind: sign
  minLevel: 2
  child: Ce tout petit « i », caché sous une voyelle, ne se prononce pas.
  text: Petit iota écrit sous un α long, un η ou un ω. Reste d'une ancienne diphtongue, il ne se prononce plus, mais signale souvent un datif singulier ou un subjonctif.
  example: λόγῳ, datif de λόγος, se lit « lo-gô ».
  words: [λόγος, ζῷον]
