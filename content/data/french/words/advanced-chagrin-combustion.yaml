- headword: chagrin
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 😢
  levels:
    1: Tristesse qui fait pleurer, comme quand on a perdu son doudou.
    2: Peine que l'on ressent quand il arrive quelque chose de triste.
    3: Souffrance morale causée par un événement précis.
    4: Douleur intime, née d'une perte ou d'une déception, qui demande à être consolée.
    5: Peine dont on connaît la cause, à la différence de la « mélancolie ». Le mot va des larmes d'enfant au deuil, sans la solennité d'« affliction ».
    6: En psychologie du deuil, réaction affective à la perte, qui survient par vagues et, contrairement à la dépression, épargne d'ordinaire l'estime de soi.
    7: Peine du cœur. Au XVIIe siècle, c'était aussi l'irritation et l'humeur noire, comme chez Alceste ; la part de colère s'est retirée, laissant la tristesse.
  childExample: Lila pleure, elle a un gros chagrin parce que son amie déménage.
  example: Il ne s'est jamais consolé de son premier chagrin d'amour.
  otherSenses:
    - { partOfSpeech: adjective, register: formal, minLevel: 5, text: "Triste et maussade." }
    - { minLevel: 5, text: "Cuir grenu ; « se réduire comme peau de chagrin », diminuer sans cesse." }
  plainEtymology: Vient peut-être d'un vieux verbe qui voulait dire « faire la grimace ».
  etymology: Origine discutée ; on y reconnaît souvent l'ancien verbe grigner, « faire la moue ». Le nom du cuir vient du turc.
  synonyms: [peine, tristesse, douleur]
  family: [chagriner]
- headword: chamailler
  partOfSpeech: verb
  isPronominal: true
  register: familiar
  minLevel: 2
  levels:
    1: Se disputer pour pas grand-chose, comme deux frères pour un jouet.
    2: Avoir de petites disputes sans gravité.
    3: Se quereller bruyamment pour des motifs futiles.
    4: Échanger des piques entre proches, sans que l'affection soit menacée.
    5: Se disputer pour des riens. Le verbe minimise le conflit et prête aux adultes un air d'enfance ; « se brouiller » marquerait une rupture.
    6: Se quereller sans enjeu sérieux. La psychologie de l'enfant y voit, dans une fratrie, un apprentissage de la négociation et du partage.
    7: Se disputer puérilement. En ancien français, le verbe signifiait frapper à grands coups dans la mêlée ; de la bataille, il n'a gardé que le bruit.
  childExample: Arrêtez de vous chamailler pour savoir qui aura le bol bleu !
  example: Ces deux vieux amis passent leur temps à se chamailler pour des broutilles.
  plainEtymology: Vient d'un vieux verbe qui voulait dire « se battre à grands coups ».
  etymology: Origine discutée, peut-être croisement des anciens verbes chapler et mailler, qui signifiaient tous deux « frapper ».
  synonyms: [disputer, quereller]
  family: [chamaillerie, chamailleur]
- headword: chanceler
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Pencher d'un côté puis de l'autre, comme si on allait tomber.
    2: Ne plus bien tenir sur ses jambes.
    3: Vaciller sur sa base en menaçant de tomber.
    4: Perdre son aplomb sous un coup, une émotion ou la fatigue.
    5: Être près de la chute, en parlant d'un corps, d'un trône ou d'une résolution. On peut le faire sur place, tandis qu'on « titube » en marchant.
    6: Osciller en station debout. La neurologie y voit un signe d'ataxie, dont elle précise l'origine en demandant au patient de fermer les yeux.
    7: Menacer de tomber. Le verbe latin signifiait disposer en treillis, d'où sans doute l'image de jambes qui se croisent ; la même grille a nommé le chancelier.
  childExample: Après dix tours de tourniquet, je me mets à chanceler et je manque de tomber.
  example: Le coup fit chanceler le boxeur, qui resta pourtant debout.
  otherSenses:
    - { minLevel: 4, text: "Faiblir, en parlant d'un pouvoir, d'une santé ou d'une volonté." }
  plainEtymology: Vient d'un mot latin qui parlait de barreaux croisés, comme des jambes qui s'emmêlent.
  etymology: Du latin cancellare, « disposer en treillis », de cancelli, « barreaux ».
  etymons: [{ dictId: latin, headword: cancellare, meaning: disposer en treillis }]
  synonyms: [vaciller, tituber, flageoler]
  family: [chancelant, chancellement]
- headword: chaos
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Énorme désordre, comme une ville après une tornade.
    2: Très grand désordre, où plus rien ne fonctionne.
    3: État de confusion générale et complète.
    4: Bouleversement dans lequel on ne discerne plus ni règle ni repère.
    5: Confusion totale. Le « désordre » dérange un ordre encore reconnaissable ; le chaos, opposé au « cosmos », n'en laisse voir aucun.
    6: Désordre apparent d'un système pourtant déterministe, qu'une extrême sensibilité aux conditions initiales rend imprévisible, comme l'ont montré Poincaré puis Lorenz.
    7: Confusion primordiale. Simple béance chez Hésiode, il devient chez Ovide la masse informe des éléments mêlés, que les chrétiens rapprochent du tohu-bohu de la Genèse.
  childExample: Après la tempête, tout est sens dessus dessous, c'est le chaos.
  example: La panne des feux a plongé la circulation dans un chaos indescriptible.
  otherSenses:
    - { minLevel: 4, text: "Dans les mythes, état du monde avant sa mise en ordre." }
    - { minLevel: 5, text: "Entassement naturel de blocs de rocher." }
  plainEtymology: Vient du nom grec du grand vide qui existait avant le monde.
  etymology: Du latin chaos, emprunté au grec χάος, « béance originelle ».
  etymons: [{ dictId: latin, headword: chaos, meaning: confusion originelle }, { dictId: greek, headword: χάος, meaning: béance }]
  synonyms: [désordre, confusion, anarchie]
  family: [chaotique]
- headword: chaparder
  partOfSpeech: verb
  register: familiar
  minLevel: 3
  levels:
    1: Prendre en cachette une petite chose, comme une pomme chez le voisin.
    2: Voler des choses de peu de valeur.
    3: Commettre de menus vols.
    4: Dérober de-ci de-là, selon l'occasion, des riens qui se mangent le plus souvent.
    5: Voler à petite échelle. Le verbe suggère une habitude de rôdeur, là où « chiper » désigne un geste unique et taquin.
    6: Soustraire de menus biens. L'éthologie appelle cleptoparasitisme cette conduite chez les animaux, tels les goélands, qui prennent la nourriture d'autrui.
    7: Commettre des larcins. Le verbe vient de l'argot des soldats d'Afrique du XIXe siècle, où il désignait la maraude ; il s'est adouci en passant aux enfants et aux bêtes.
  childExample: Le petit singe vient chaparder des fruits sur les étals du marché.
  example: Gamins, nous allions chaparder des cerises dans le verger du voisin.
  plainEtymology: C'est un ancien mot de soldats, dont on ne connaît pas bien l'origine.
  etymology: Mot de l'argot des zouaves, au XIXe siècle, d'origine incertaine.
  synonyms: [chiper, dérober, marauder]
  childSynonyms: [voler]
  family: [chapardage, chapardeur]
- headword: charabia
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 3
  levels:
    1: Des mots tout mélangés, que personne ne comprend.
    2: Façon de parler ou d'écrire incompréhensible.
    3: Langage obscur ou très incorrect.
    4: Propos inintelligibles, dont on rejette la faute sur celui qui les tient.
    5: Langage impossible à suivre. Le « jargon » reste clair pour les initiés et le « galimatias » embrouille les idées ; lui malmène la langue même.
    6: Parler jugé inintelligible. Pour la sociolinguistique, c'est une étiquette dépréciative qui, comme « baragouin », renseigne sur l'auditeur plus que sur la langue visée.
    7: Langage incompréhensible. Au début du XIXe siècle, les Parisiens l'appliquaient aux Auvergnats et à leur parler ; la cible s'est oubliée, le mépris est resté.
  childExample: Mon petit frère mélange tous les mots, je ne comprends rien à son charabia.
  example: Traduite mot à mot, la notice n'est plus qu'un affreux charabia.
  plainEtymology: Ce mot imite peut-être le bruit de gens qui bavardent.
  etymology: Origine discutée ; on le rattache souvent à l'occitan charrar, « bavarder ».
  synonyms: [baragouin, galimatias, jargon]
- headword: chef-d'œuvre
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🖼️
  levels:
    1: Tableau, livre ou musique si réussi que tout le monde l'admire.
    2: La plus belle création d'un artiste.
    3: Œuvre capitale d'un auteur, ou œuvre parfaite en son genre.
    4: Création d'une telle réussite qu'elle traverse le temps et sert de référence.
    5: Œuvre accomplie ; par extension, comble d'habileté ou même d'hypocrisie. Il se distingue du « succès », que mesure la seule faveur du moment.
    6: En sociologie de l'art, œuvre placée au sommet du canon par les musées, la critique et l'école, et dont le rang peut varier avec eux.
    7: Ouvrage parfait. C'était la pièce par laquelle un compagnon prouvait sa maîtrise des règles ; le romantisme en a fait l'exception qui les dépasse.
  childExample: La Joconde est un chef-d'œuvre que le monde entier vient admirer.
  example: De tous les romans de Flaubert, Madame Bovary passe pour son chef-d'œuvre.
  otherSenses:
    - { minLevel: 4, text: "Ouvrage qu'un compagnon réalise pour prouver qu'il maîtrise son métier." }
  plainEtymology: Vient de « chef », au sens de « principal », et de « œuvre », le travail.
  etymology: Composé de chef, du latin caput, « tête », et de œuvre, du latin opera, « travail ».
  etymons: [{ dictId: latin, headword: caput, meaning: tête }, { dictId: latin, headword: opera, meaning: travail }]
  synonyms: [merveille, joyau]
  family: [chef, œuvre]
  forms: [chefs-d'œuvre]
- headword: chétif
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Tout petit et tout maigre, comme un chaton qui ne mange pas assez.
    2: Qui est maigre et paraît fragile.
    3: De faible constitution, peu développé.
    4: Dont l'aspect souffreteux inspire la pitié.
    5: Mal venu, en parlant d'un enfant ou d'une plante ; littérairement, dérisoire. « Frêle » peut être gracieux, ce mot ne l'est jamais.
    6: Faible et de peu de poids. Les moralistes, à la suite de Montaigne, l'appliquent à la créature humaine pour rabattre son orgueil.
    7: Malingre. Doublet populaire de « captif », il est passé du prisonnier au malheureux, puis au faible, tandis que l'italien cattivo aboutissait à « méchant ».
  childExample: Ce poussin chétif est bien plus petit et plus maigre que les autres.
  example: Enfant chétif et mal nourri, il est devenu un solide gaillard.
  plainEtymology: Vient d'un mot latin qui veut dire « prisonnier ».
  etymology: Du latin captivus, « prisonnier », altéré sous l'influence d'un mot gaulois.
  etymons: [{ dictId: latin, headword: captivus, meaning: prisonnier }]
  synonyms: [malingre, frêle, fluet]
  childSynonyms: [maigre, fragile]
  family: [chétivement, captif]
  forms: [chétive]
- headword: chiasme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Phrase où les mots reviennent à l'envers, comme « un pour tous, tous pour un ».
    2: Façon de placer des mots dans un ordre, puis dans l'ordre inverse.
    3: Figure de style qui dispose quatre termes en miroir, selon le schéma ABBA.
    4: Construction croisée qui souligne une opposition, une réciprocité ou un enfermement.
    5: Symétrie inversée de deux groupes de mots, quand le « parallélisme » répète le même ordre.
    6: En stylistique, croisement de fonctions, de sens ou de sons ; lorsque les mêmes mots permutent, on parle plus précisément d'antimétabole.
    7: Disposition croisée, nommée d'après la lettre khi. Le dernier Merleau-Ponty en fait un concept pour l'entrelacs du voyant et du visible, du touchant et du touché.
  childExample: Dans « bonnet blanc et blanc bonnet », les mots se croisent et font un chiasme.
  example: Nom, adjectif, puis adjectif, nom, ce vers est construit en chiasme.
  plainEtymology: Vient du nom d'une lettre grecque en forme de croix.
  etymology: Du grec χιασμός, « disposition en croix », d'après la forme de la lettre khi.
  etymons: [{ dictId: greek, headword: χιασμός, meaning: disposition en croix }]
  family: [chiasma, chiasmatique]
- headword: chimère
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Rêve impossible, comme vouloir habiter sur un nuage.
    2: Idée ou projet qui ne pourra jamais se réaliser.
    3: Création de l'imagination que l'on prend à tort pour réalisable.
    4: Illusion séduisante, que l'on poursuit au mépris de la réalité.
    5: Rêve sans consistance. L'« utopie » est construite et peut guider l'action ; la chimère ne fait qu'égarer celui qui la caresse.
    6: Assemblage impossible. La logique médiévale en faisait l'exemple type du nom qui a un sens sans rien désigner d'existant, ni même de possible.
    7: Vaine imagination, du nom du monstre composite tué par Bellérophon. Blâmée par les classiques, elle est réhabilitée par Rousseau et donne son titre aux sonnets de Nerval.
  childExample: Vouloir décrocher la lune est une chimère, cela n'arrivera jamais.
  example: Il s'est ruiné à poursuivre une chimère, le mouvement perpétuel.
  otherSenses:
    - { minLevel: 3, text: "Monstre de la mythologie grecque, à la fois lion, chèvre et serpent." }
    - { minLevel: 6, text: "Organisme formé de cellules d'origines génétiques différentes." }
  plainEtymology: Vient du nom d'un monstre grec, mélange de lion, de chèvre et de serpent.
  etymology: Du latin chimaera, du grec χίμαιρα, « jeune chèvre », nom d'un monstre fabuleux.
  etymons: [{ dictId: latin, headword: chimaera, meaning: monstre fabuleux }, { dictId: greek, headword: χίμαιρα, meaning: jeune chèvre }]
  synonyms: [illusion, mirage, utopie]
  childSynonyms: [rêve]
  family: [chimérique, chimérisme]
- headword: chiper
  partOfSpeech: verb
  register: familiar
  minLevel: 3
  levels:
    1: Prendre vite une petite chose à quelqu'un, comme une frite dans son assiette.
    2: Prendre en douce un petit objet qui n'est pas à soi.
    3: Dérober une chose sans grande valeur.
    4: Subtiliser d'un geste vif, par malice plus que par malhonnêteté.
    5: Voler un rien ou, au figuré, une place, une idée. Plus enfantin que « piquer », le verbe excuse d'avance ce qu'il nomme.
    6: Dérober un menu objet. Cet euphémisme n'a pas d'équivalent en droit, où toute soustraction frauduleuse est un vol, quelle que soit la valeur.
    7: Voler lestement. Propagé par l'argot des écoliers, le verbe paraît tiré d'un ancien nom du chiffon, qui inscrit dans le mot l'insignifiance de la prise.
  childExample: Ma sœur essaie toujours de me chiper une frite dans mon assiette.
  example: Un moineau effronté vint chiper une miette sur notre table.
  plainEtymology: Vient sans doute d'un vieux mot qui voulait dire « chiffon ».
  etymology: Probablement de l'ancien français chipe, « chiffon ».
  synonyms: [dérober, chaparder, piquer]
  childSynonyms: [voler, prendre]
  family: [chipeur, chipoter]
- headword: chipoter
  partOfSpeech: verb
  register: familiar
  minLevel: 4
  levels:
    1: Faire des histoires pour presque rien, comme une miette de gâteau en moins.
    2: Discuter pour des détails sans importance.
    3: Contester ou marchander sur des vétilles.
    4: Élever de menues objections, avec une mesquinerie qui agace.
    5: S'arrêter à des riens, à table ou en affaires. Le verbe n'a pas la mauvaise foi de « chicaner » ni le pédantisme d'« ergoter ».
    6: Contester un point minime. Dans la conversation, s'en accuser soi-même sert d'atténuateur et permet de placer une critique en la déclarant négligeable.
    7: Faire des difficultés pour peu. L'idée de petit morceau, héritée d'un ancien nom du lambeau, relie celui qui mange par miettes à celui qui discute sou par sou.
  childExample: Tu ne vas pas chipoter parce que ta part a une miette de moins !
  example: Sur un contrat d'un million, on ne va pas chipoter pour trois euros.
  otherSenses:
    - { minLevel: 3, text: "Manger par tout petits morceaux, sans appétit." }
  plainEtymology: Vient d'un vieux mot qui désignait un petit bout de tissu.
  etymology: Dérivé de l'ancien français chipe, « chiffon, petit morceau ».
  synonyms: [ergoter, pinailler, chicaner]
  family: [chipotage, chipoteur]
- headword: chromosome
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🧬
  levels:
    1: Minuscule bâton caché dans notre corps, qui contient un morceau de notre plan de fabrication.
    2: Tout petit élément des cellules, qui porte ce que nos parents nous ont transmis.
    3: Élément du noyau de la cellule, fait d'ADN, qui porte les gènes.
    4: Support de l'information héréditaire, dont l'être humain possède vingt-trois paires.
    5: Longue molécule d'ADN associée à des protéines. Le « gène » en est un segment, et le « caryotype » en présente la collection entière.
    6: En cytogénétique, unité de chromatine pourvue d'un centromère et de télomères, qui se réplique puis se condense en deux chromatides lors de la division.
    7: Structure porteuse des gènes. Waldeyer la nomma en 1888 d'après son affinité pour les colorants, avant que Sutton, Boveri et Morgan n'établissent son rôle dans l'hérédité.
  childExample: Dans nos cellules, chaque chromosome ressemble à un minuscule bâtonnet.
  example: La trisomie 21 est due à la présence d'un chromosome supplémentaire.
  plainEtymology: Vient de deux mots grecs qui veulent dire « couleur » et « corps ».
  etymology: De l'allemand Chromosom, formé sur le grec χρῶμα, « couleur », et σῶμα, « corps ».
  etymons: [{ dictId: greek, headword: χρῶμα, meaning: couleur }, { dictId: greek, headword: σῶμα, meaning: corps }]
  family: [chromosomique, chromatine, chromatide]
- headword: chronique
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Se dit d'une maladie qui reste très longtemps, comme une toux qui ne part jamais.
    2: Qui dure longtemps ou revient sans arrêt.
    3: Se dit d'une maladie qui évolue lentement et se prolonge.
    4: Installé dans la durée, en parlant d'un mal avec lequel il faut composer.
    5: Persistant, par opposition à « aigu », sans être forcément grave ; au figuré, se dit d'un déficit ou d'un chômage qu'on ne résorbe pas.
    6: En santé publique, qualifie une affection de longue durée, en général plus de trois mois, qui appelle un suivi continu plutôt qu'une cure.
    7: Qui s'étend dans le temps. Opposé à l'aigu dès la médecine antique, l'adjectif retient du temps la durée, alors que le nom féminin en retient l'ordre.
  childExample: Papi a une toux chronique, elle dure depuis des années.
  example: Le diabète est une maladie chronique, qui se traite toute la vie.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 3, text: "Article ou émission qui revient régulièrement sur un même domaine." }
    - { partOfSpeech: noun, gender: feminine, minLevel: 4, text: "Récit d'événements rapportés dans l'ordre où ils se sont produits." }
  plainEtymology: Vient d'un mot grec qui veut dire « temps ».
  etymology: Du latin chronicus, qui remonte au grec χρόνος, « temps ».
  etymons: [{ dictId: latin, headword: chronicus, meaning: relatif au temps }, { dictId: greek, headword: χρόνος, meaning: temps }]
  synonyms: [persistant, durable, permanent]
  family: [chronicité, chroniquement, chroniqueur, chronologie]
- headword: chrysalide
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: La chenille quand elle ne bouge plus et se change en papillon.
    2: Forme que prend la chenille avant de devenir papillon.
    3: Stade immobile du développement d'un papillon, entre la chenille et l'adulte.
    4: État de repos apparent où s'accomplit la métamorphose, image d'un être près de s'épanouir.
    5: Nymphe du papillon, à distinguer du « cocon », l'étui de soie qui la protège chez certaines espèces ; au figuré, état de transition.
    6: En entomologie, nymphe des lépidoptères, où de nombreux tissus larvaires sont détruits tandis que les disques imaginaux édifient les organes de l'adulte.
    7: Insecte en métamorphose, nommé d'après les reflets d'or de certaines espèces. Le grec appelant le papillon du nom de l'âme, elle a fourni un symbole durable de résurrection.
  childExample: La chenille est devenue une chrysalide, d'où sortira un papillon.
  example: À l'intérieur du cocon, la chrysalide achève sa métamorphose.
  plainEtymology: Vient d'un mot grec qui veut dire « or », à cause de ses reflets dorés.
  etymology: Du latin chrysallis, emprunté au grec χρυσαλλίς, de χρυσός, « or ».
  etymons: [{ dictId: greek, headword: χρυσαλλίς, meaning: chrysalide }, { dictId: greek, headword: χρυσός, meaning: or }]
  synonyms: [nymphe]
  family: [chrysanthème]
- headword: chthonien
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Se dit d'un dieu des légendes qui habite sous la terre.
    2: Qui appartient au monde souterrain des mythes.
    3: Relatif aux divinités de la terre et des Enfers.
    4: Qui tient aux puissances obscures du sol, liées à la mort comme à la fécondité.
    5: Des profondeurs de la terre, par opposition à « ouranien ». Le mot est religieux, « tellurique » plutôt physique, et il n'implique pas le mal comme « infernal ».
    6: En histoire des religions, qualifie les puissances souterraines et leur culte, auquel on associe fosses, victimes noires et offrandes entièrement brûlées.
    7: Qui relève de la terre profonde. Épithète que pouvaient porter Zeus ou Hermès, il fut érigé au XIXe siècle en catégorie opposée aux Olympiens, partage aujourd'hui nuancé.
  childExample: Hadès, qui règne sous la terre, est un dieu chthonien.
  example: Sorti des fentes du sol, le serpent est l'animal chthonien par excellence.
  plainEtymology: Vient d'un mot grec qui veut dire « la terre ».
  etymology: Du grec χθόνιος, « souterrain », de χθών, « terre ».
  etymons: [{ dictId: greek, headword: χθόνιος, meaning: souterrain }, { dictId: greek, headword: χθών, meaning: terre }]
  synonyms: [souterrain, infernal, tellurique]
  family: [autochtone]
  forms: [chthonienne]
  variants: [chtonien]
- headword: cime
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🏔️
  levels:
    1: Le bout pointu, tout en haut d'un arbre ou d'une montagne.
    2: Partie la plus haute d'un arbre ou d'une montagne.
    3: Extrémité supérieure, souvent effilée, d'un arbre ou d'un relief.
    4: Pointe élevée qui se détache sur le ciel et semble hors d'atteinte.
    5: Sommet élancé ; au figuré, degré suprême. Plus poétique que « sommet », le mot laisse à « faîte » le haut des édifices.
    6: Partie haute d'un arbre. En sylviculture, elle s'étend souvent à tout le houppier, dont l'état renseigne sur la santé du peuplement.
    7: Sommet. Le latin désignait la pousse tendre du chou ; de ce bourgeon terminal, le mot s'est élevé à l'arbre, puis à la montagne et au sublime.
  childExample: L'écureuil grimpe tout en haut, jusqu'à la cime du sapin.
  example: Le vent ne courbait que la cime des plus hauts peupliers.
  plainEtymology: Vient d'un mot latin qui désignait la jeune pousse d'une plante.
  etymology: Du latin cyma, « pousse », du grec κῦμα, « ce qui se gonfle ».
  etymons: [{ dictId: latin, headword: cyma, meaning: jeune pousse }, { dictId: greek, headword: κῦμα, meaning: gonflement }]
  synonyms: [sommet, faîte, pointe]
  family: [cimier, écimer]
- headword: circonscrire
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Entourer une chose pour l'empêcher de s'étendre, comme les pompiers autour d'un feu.
    2: Empêcher quelque chose de dépasser certaines limites.
    3: Enfermer dans des limites un espace, un phénomène ou un sujet.
    4: Tracer le contour d'un mal ou d'une question pour s'en rendre maître.
    5: Borner de tous côtés. « Délimiter » peut se contenter de constater une frontière ; ce verbe suppose une tendance à déborder.
    6: Entourer exactement. En géométrie, c'est tracer autour d'un polygone le cercle qui passe par tous ses sommets, ce que tout triangle permet.
    7: Limiter, proprement « écrire autour ». La querelle byzantine des images porta sur cette notion, peindre le Christ revenant à enclore dans un trait celui qui est sans bornes.
  childExample: Les pompiers entourent le feu pour le circonscrire et l'empêcher de s'étendre.
  example: Un cordon sanitaire a permis de circonscrire l'épidémie à deux villages.
  plainEtymology: Vient de mots latins qui veulent dire « écrire autour ».
  etymology: Du latin circumscribere, « entourer d'un trait », de scribere, « écrire ».
  etymons: [{ dictId: latin, headword: circumscribere, meaning: entourer d'un trait }, { dictId: latin, headword: scribere, meaning: écrire }]
  synonyms: [limiter, délimiter, cerner]
  family: [circonscription, inscrire]
- headword: circonspect
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui regarde bien partout avant d'avancer, comme un chat dans une nouvelle maison.
    2: Qui réfléchit bien avant de parler ou d'agir.
    3: Qui fait preuve d'une prudence attentive et réservée.
    4: Qui pèse toutes les circonstances et évite de s'engager trop vite.
    5: Prudent par examen. Le « méfiant » suppose le mal et le « timoré » a peur ; lui attend seulement d'avoir tout vu.
    6: Attentif à ce qui entoure l'action. Thomas d'Aquin fait de cette qualité une partie de la prudence, un acte bon en soi pouvant devenir inopportun.
    7: Avisé, littéralement « qui regarde autour ». Le participe latin, d'abord passif et dit d'une décision bien pesée, est passé à la personne qui la prend.
  childExample: Très circonspect, le chat renifle longtemps la boîte avant d'y entrer.
  example: Échaudé par tant de promesses, il reste circonspect et attend de voir.
  plainEtymology: Vient de mots latins qui veulent dire « regarder autour de soi ».
  etymology: Du latin circumspectus, « prudent », de circumspicere, « regarder autour ».
  etymons: [{ dictId: latin, headword: circumspectus, meaning: prudent }, { dictId: latin, headword: circumspicere, meaning: regarder autour }]
  synonyms: [prudent, réservé, avisé]
  family: [circonspection]
  forms: [circonspecte]
- headword: circonvenir
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Tourner autour de quelqu'un avec des ruses pour qu'il dise oui.
    2: Obtenir par la ruse ce que l'on veut de quelqu'un.
    3: Agir sur une personne par des manœuvres habiles pour la gagner à ses vues.
    4: Entourer de flatteries et d'artifices quelqu'un dont on veut surprendre le jugement.
    5: Gagner par un siège patient. « Corrompre » achète un complice ; ici, la victime se croit libre. Le sens de « contourner » est un anglicisme.
    6: En droit des libéralités, manœuvrer une personne pour en obtenir un don ou un legs ; cette captation, si elle est dolosive, entraîne la nullité.
    7: Prendre par ruse. Chez César, le verbe dit l'encerclement d'une troupe ; le français n'a gardé que le sens figuré, déjà latin, d'envelopper pour tromper.
  childExample: Avec mille compliments, le renard essaie de circonvenir le corbeau.
  example: À force de prévenances, l'intrigant réussit à circonvenir le vieillard et à hériter de tout.
  plainEtymology: Vient de mots latins qui veulent dire « venir tout autour ».
  etymology: Du latin circumvenire, « encercler, tromper », de venire, « venir ».
  etymons: [{ dictId: latin, headword: circumvenire, meaning: encercler }]
  synonyms: [manœuvrer, enjôler, abuser]
  childSynonyms: [tromper]
  family: [venir]
- headword: citation
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Phrase de quelqu'un d'autre, qu'on recopie sans rien changer.
    2: Paroles d'une personne que l'on rapporte exactement, entre guillemets.
    3: Passage emprunté mot pour mot à un auteur, avec mention de sa source.
    4: Extrait reproduit pour illustrer ou appuyer un propos, et que la perte du contexte peut trahir.
    5: Emprunt littéral et déclaré. Le « plagiat » cache sa source, la « paraphrase » change les mots.
    6: En linguistique de l'énonciation, fragment d'un discours autre, montré comme tel, dont le locuteur reproduit la lettre sans nécessairement l'assumer.
    7: Reprise des mots d'autrui. Le sens premier est judiciaire, et l'auteur invoqué comparaît en témoin ; Antoine Compagnon y a vu le geste élémentaire de toute écriture.
  childExample: Je recopie entre guillemets une citation de La Fontaine.
  example: Chaque citation doit figurer entre guillemets, suivie de sa référence.
  otherSenses:
    - { minLevel: 5, text: "Convocation à comparaître devant un tribunal." }
    - { minLevel: 5, text: "Mention honorifique d'un militaire pour une action d'éclat." }
  plainEtymology: Vient d'un mot latin qui veut dire « appeler », comme on appelle un témoin.
  etymology: Du latin citatio, de citare, « convoquer, mentionner ».
  etymons: [{ dictId: latin, headword: citatio, meaning: convocation }, { dictId: latin, headword: citare, meaning: convoquer }]
  synonyms: [extrait, passage]
  family: [citer, réciter, précité]
- headword: citoyen
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🗳️
  levels:
    1: Personne qui fait partie d'un pays et qui peut y voter quand elle est grande.
    2: Membre d'un pays, qui y a des droits et des devoirs.
    3: Personne qui a la nationalité d'un État et y jouit des droits politiques.
    4: Individu considéré comme participant à la vie publique et responsable du bien commun.
    5: Membre d'une communauté politique. Il concourt à faire la loi, à laquelle le « sujet » ne fait qu'obéir ; l'« habitant » se borne à résider.
    6: En théorie politique, titulaire d'un statut que T. H. Marshall décompose en droits civils, politiques et sociaux ; Aristote le définissait par l'accès aux fonctions de juge et de magistrat.
    7: Membre du corps souverain. Simple habitant d'une ville au Moyen Âge, il retrouve avec Rousseau sa dignité antique, et la Révolution le substitue à « monsieur ».
  childExample: À dix-huit ans, chaque citoyen français a le droit de voter.
  example: À Athènes, seul le citoyen siégeait à l'assemblée, fermée aux métèques et aux esclaves.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 4, text: "Qui témoigne d'un souci de l'intérêt général." }
  plainEtymology: Vient du mot « cité », qui veut dire « ville ».
  etymology: Dérivé de cité, du latin civitas, « communauté des citoyens », de civis.
  etymons: [{ dictId: latin, headword: civitas, meaning: cité }, { dictId: latin, headword: civis, meaning: citoyen }]
  synonyms: [ressortissant]
  family: [citoyenneté, concitoyen, cité, civique]
  forms: [citoyenne]
- headword: civilisation
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: La façon de vivre d'un grand peuple, comme les Égyptiens avec leurs pyramides et leurs dieux.
    2: Manière de vivre, de penser et de construire propre à un peuple.
    3: Ensemble des techniques, des croyances, des arts et des institutions d'une société.
    4: Héritage matériel et spirituel commun à de vastes sociétés, qui naît, rayonne et peut disparaître.
    5: Ensemble culturel durable, plus étendu qu'une « culture ». Le pluriel décrit ; le singulier, opposé à « barbarie », porte un jugement.
    6: Pour Durkheim et Mauss, système de faits sociaux commun à plusieurs nations ; Braudel en fait une réalité de longue durée, qui survit aux empires.
    7: État d'une société développée. Pris en ce sens par le marquis de Mirabeau au XVIIIe siècle, le mot nomme un progrès, puis sert à justifier la colonisation, tandis que son pluriel se fait descriptif.
  childExample: La civilisation égyptienne nous a laissé les pyramides et les hiéroglyphes.
  example: Le déclin de la civilisation maya intrigue encore les archéologues.
  otherSenses:
    - { minLevel: 4, text: "État de développement matériel et moral jugé avancé." }
  plainEtymology: Vient d'un mot latin qui veut dire « citoyen ».
  etymology: Dérivé de civiliser, de civil, du latin civilis, formé sur civis, « citoyen ».
  etymons: [{ dictId: latin, headword: civilis, meaning: du citoyen }, { dictId: latin, headword: civis, meaning: citoyen }]
  synonyms: [culture]
  family: [civiliser, civilisé, civil, civilité]
- headword: clairière
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Endroit sans arbres au milieu de la forêt, où le soleil entre.
    2: Espace dégagé dans un bois.
    3: Partie d'une forêt dégarnie d'arbres.
    4: Ouverture lumineuse enclose dans les bois, lieu de halte ou de rencontre dans les contes.
    5: Espace découvert qu'entoure la forêt, alors que la « lisière » la borde ; au figuré, moment de répit.
    6: En géographie historique, terroir ouvert dans un massif boisé par les défrichements, avec le village en son centre.
    7: Trouée de jour dans les bois. Le mot traduit la Lichtung de Heidegger, l'espace libre où les choses peuvent venir à paraître.
  childExample: Au milieu de la forêt, les biches broutent dans une clairière ensoleillée.
  example: Les arbres s'écartèrent soudain et le sentier déboucha sur une clairière.
  plainEtymology: Vient du mot « clair », car il y fait plus clair que sous les arbres.
  etymology: Dérivé de clair, du latin clarus, « lumineux ».
  etymons: [{ dictId: latin, headword: clarus, meaning: clair }]
  synonyms: [trouée, éclaircie]
  family: [clair, éclaircir, clairsemé]
- headword: clarté
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Lumière qui permet de voir, comme celle de la lune la nuit.
    2: Lumière qui éclaire un endroit.
    3: Lumière répandue, qui rend les objets visibles.
    4: Luminosité douce et égale, considérée dans son effet plus que dans sa source.
    5: Lumière diffuse, plus franche que la « lueur » et moins vive que l'« éclat » ; au figuré, qualité de ce qui se comprend sans effort.
    6: En colorimétrie, luminosité perçue d'une surface, rapportée à celle d'un blanc éclairé de même ; elle définit une couleur avec la teinte et la saturation.
    7: Qualité de ce qui est lumineux, puis intelligible. Condition du beau chez Thomas d'Aquin, elle devient marque du vrai avec Descartes et génie du français avec Rivarol.
  childExample: La clarté de la lune nous permet de voir le chemin.
  example: Une large verrière inonde l'atelier de clarté.
  otherSenses:
    - { minLevel: 3, text: "Qualité de ce qui est facile à comprendre." }
    - { minLevel: 3, text: "Transparence d'une eau ou d'un verre." }
  plainEtymology: Vient d'un mot latin qui veut dire « clair ».
  etymology: Du latin claritas, « éclat », de clarus, « clair ».
  etymons: [{ dictId: latin, headword: claritas, meaning: éclat }, { dictId: latin, headword: clarus, meaning: clair }]
  synonyms: [lumière, luminosité, lueur]
  family: [clair, clarifier, éclairer]
- headword: classicisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Art du temps de Louis XIV, bien ordonné comme les jardins de Versailles.
    2: Style du XVIIe siècle, qui aime l'ordre et les règles.
    3: Mouvement littéraire et artistique du XVIIe siècle, fondé sur la mesure et l'imitation des Anciens.
    4: Idéal de clarté et d'équilibre, qui veut plaire et instruire en respectant vraisemblance et bienséance.
    5: Esthétique de la règle et de la retenue, opposée au « baroque » et au « romantisme » ; par extension, fidélité à la tradition.
    6: Moment d'équilibre tenu pour exemplaire dans un art ; il désigne en France l'âge de Racine, en Allemagne Weimar, en musique la Vienne de Haydn et de Mozart.
    7: Doctrine de l'ordre et de la mesure. Le mot naît au XIXe siècle dans la querelle romantique, et l'école l'a projeté sur des auteurs qui ne s'étaient jamais dits tels.
  childExample: Les jardins bien droits de Versailles montrent le goût du classicisme pour l'ordre.
  example: La règle des trois unités est un pilier du classicisme français.
  otherSenses:
    - { minLevel: 5, text: "Caractère de ce qui est sobre et conforme à la tradition." }
  plainEtymology: Vient de « classique », d'un mot latin qui veut dire « de première classe ».
  etymology: Dérivé de classique, du latin classicus, « de la première classe des citoyens ».
  etymons: [{ dictId: latin, headword: classicus, meaning: de première classe }]
  family: [classique, néoclassicisme, classe]
- headword: clémence
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand un roi pourrait punir très fort, mais choisit de pardonner.
    2: Bonté de celui qui pardonne ou qui punit moins fort.
    3: Vertu qui porte à épargner un coupable ou à adoucir sa peine.
    4: Générosité du puissant qui renonce à un châtiment qu'il a le droit d'infliger.
    5: Modération dans le pouvoir de punir ; au figuré, douceur du temps. Chacun peut montrer de l'« indulgence », mais elle n'appartient qu'à l'autorité.
    6: En philosophie politique, retenue du souverain dans la punition ; Sénèque la distingue de la pitié, et Corneille en fait dans Cinna le fondement d'un règne légitime.
    7: Douceur envers le coupable. Affichée par César à l'égard des vaincus, elle supposait un maître ; Beccaria la juge superflue là où les lois sont modérées.
  childExample: Le roi fait preuve de clémence et pardonne au voleur.
  example: Ne pouvant nier les faits, l'avocat implora la clémence du tribunal.
  otherSenses:
    - { minLevel: 4, text: "Douceur du temps ou du climat." }
  plainEtymology: Vient d'un mot latin qui veut dire « douceur ».
  etymology: Du latin clementia, de clemens, « doux, indulgent ».
  etymons: [{ dictId: latin, headword: clementia, meaning: douceur }]
  synonyms: [indulgence, mansuétude, miséricorde]
  childSynonyms: [pardon]
  family: [clément, inclément, inclémence]
- headword: clergé
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Tous les prêtres, les évêques et les moines.
    2: Ensemble des hommes d'Église.
    3: Ensemble des ministres d'un culte, en particulier dans l'Église catholique.
    4: Corps des ecclésiastiques, qui formait sous l'Ancien Régime le premier des trois ordres.
    5: Corps des clercs, par opposition aux « laïcs » ; il est séculier quand il vit dans le monde, régulier quand il suit une règle.
    6: En sociologie des religions, corps de spécialistes du sacré qui tiennent leur autorité de l'institution, à la différence du prophète, selon Weber.
    7: Ordre des gens d'Église, d'un mot grec signifiant la part tirée au sort. Son long monopole de l'écrit explique que « clerc » ait voulu dire savant.
  childExample: Les prêtres et les évêques font partie du clergé.
  example: Les états généraux réunissaient le clergé, la noblesse et le tiers état.
  plainEtymology: Vient d'un mot latin qui désignait les hommes d'Église.
  etymology: Du latin chrétien clericatus, de clericus, « clerc », qui remonte au grec κλῆρος, « lot, héritage ».
  etymons: [{ dictId: latin, headword: clericatus, meaning: état de clerc }, { dictId: greek, headword: κλῆρος, meaning: lot }]
  family: [clerc, clérical, anticlérical]
- headword: climat
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Le temps qu'il fait d'habitude dans un pays, chaud, froid ou pluvieux.
    2: Temps qu'il fait en général dans une région, au fil des saisons.
    3: Ensemble des conditions de température, de pluie et de vent propres à une région.
    4: État habituel de l'atmosphère en un lieu, qui façonne paysages et modes de vie.
    5: Régime atmosphérique durable, quand le « temps » est celui d'un jour ; au figuré, ambiance morale ou sociale.
    6: Description statistique des états de l'atmosphère, moyennes et extrêmes compris, établie par convention sur trente ans.
    7: Conditions atmosphériques d'une contrée. Le mot désigna une bande de latitude, puis un pays ; Montesquieu voulut expliquer par lui la diversité des mœurs et des lois.
  childExample: Les palmiers poussent dans les pays où le climat est chaud.
  example: La Bretagne doit ses hivers doux à son climat océanique.
  otherSenses:
    - { minLevel: 3, text: "Ambiance qui règne dans un groupe ou à une époque." }
  plainEtymology: Vient d'un mot grec qui veut dire « pente », car le soleil est plus ou moins haut selon les pays.
  etymology: Du latin clima, du grec κλίμα, « inclinaison », d'où « latitude, région ».
  etymons: [{ dictId: latin, headword: clima, meaning: région }, { dictId: greek, headword: κλίμα, meaning: inclinaison }]
  family: [climatique, climatiser, acclimater, climatologie]
- headword: cogiter
  partOfSpeech: verb
  register: familiar
  minLevel: 4
  emoji: 🤔
  levels:
    1: Chercher très fort dans sa tête, comme devant une devinette.
    2: Réfléchir longtemps.
    3: Réfléchir avec effort à un problème.
    4: Retourner une question dans son esprit ; se dit avec une pointe d'ironie.
    5: Se creuser la tête. Le verbe n'a ni la gravité de « méditer » ni la tristesse de « ruminer », et sourit de l'effort qu'il décrit.
    6: Réfléchir laborieusement. La lexicologie y voit un latinisme devenu plaisant, dont l'allure savante, comme celle d'« élucubrer », a fait un mot familier.
    7: Penser, d'un verbe latin signifiant « agiter ensemble ». Sérieux dans l'ancienne langue, il doit sans doute sa survie ironique au souvenir scolaire du cogito cartésien.
  childExample: Cette devinette est difficile, laisse-moi cogiter un peu.
  example: J'ai passé la nuit à cogiter sur ce casse-tête, sans trouver la solution.
  plainEtymology: Vient d'un mot latin qui veut dire « penser ».
  etymology: Du latin cogitare, « penser, méditer ».
  etymons: [{ dictId: latin, headword: cogitare, meaning: penser }]
  synonyms: [réfléchir, penser, gamberger]
  family: [cogitation, cogito]
- headword: cohérent
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Où tout va bien ensemble, comme les pièces d'un puzzle.
    2: Dont les idées se suivent bien et ne se contredisent pas.
    3: Dont les parties s'accordent logiquement entre elles.
    4: Qui forme un tout sans contradiction, ou dont les actes répondent aux paroles.
    5: Dont les éléments tiennent ensemble. Un récit peut l'être sans être « vrai », et un argument sans être « pertinent ».
    6: En logique, se dit d'une théorie dont on ne peut déduire à la fois un énoncé et sa négation ; au premier ordre, cela équivaut à posséder un modèle.
    7: Logiquement lié, d'abord physiquement soudé. Le français a réparti les deux valeurs entre « cohérence » et « cohésion » ; certains idéalistes ont fait de la première la nature même de la vérité.
  childExample: Ton récit n'est pas cohérent, le héros est enfant unique et il a une sœur !
  example: Son témoignage, cohérent de bout en bout, ne présente aucune contradiction.
  plainEtymology: Vient d'un mot latin qui veut dire « attaché ensemble ».
  etymology: Du latin cohaerens, participe de cohaerere, « tenir ensemble ».
  etymons: [{ dictId: latin, headword: cohaerere, meaning: tenir ensemble }]
  synonyms: [logique, conséquent, homogène]
  family: [cohérence, incohérent, cohésion]
  forms: [cohérente]
- headword: colliger
  partOfSpeech: verb
  register: formal
  minLevel: 7
  levels:
    1: Ramasser des histoires un peu partout pour en faire un seul livre.
    2: Rassembler des textes ou des renseignements.
    3: Réunir en un recueil des écrits ou des données dispersés.
    4: Recueillir avec un soin d'érudit des matériaux destinés à l'étude.
    5: Rassembler en vue d'une synthèse. Le verbe n'a pas la nuance dépréciative de « compiler » et diffère de « collationner », qui est comparer des copies.
    6: En recherche clinique, réunir méthodiquement des observations ou des dossiers pour constituer une série de cas.
    7: Réunir des éléments épars. Doublet savant de « cueillir », il répond au vieil imaginaire du florilège, où le lecteur fait un bouquet des meilleurs passages.
  childExample: Le savant va de village en village pour colliger les contes dans un grand livre.
  example: L'éditrice a mis dix ans à colliger les lettres éparses du poète.
  plainEtymology: Vient d'un mot latin qui veut dire « ramasser ».
  etymology: Du latin colligere, « recueillir », qui a aussi donné cueillir.
  etymons: [{ dictId: latin, headword: colligere, meaning: recueillir }]
  synonyms: [recueillir, rassembler, compiler]
  childSynonyms: [rassembler]
  family: [collection, collecte, cueillir]
- headword: colline
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Grosse bosse de terre toute ronde, plus petite qu'une montagne.
    2: Petite hauteur au sommet arrondi.
    3: Relief de faible altitude, aux pentes douces.
    4: Élévation modérée, qui domine les environs sans cesser d'être habitable.
    5: Hauteur arrondie, plus ample que la « butte ». Le « coteau » n'en est souvent qu'un versant.
    6: En géomorphologie, relief de faible énergie et de profil convexe, généralement dégagé par l'érosion d'un plateau ou de roches tendres.
    7: Petite élévation de terrain. Apparu au XVIe siècle, le mot a fait reculer « tertre » ; de Rome à la Sion de Barrès, il évoque un lieu de fondation ou de culte.
  childExample: Nous roulons dans l'herbe du haut de la petite colline.
  example: Le village est perché sur une colline aux pentes couvertes de vignes.
  plainEtymology: Vient d'un mot latin qui veut dire « petite hauteur ».
  etymology: Du bas latin collina, dérivé de collis, « hauteur », sans doute par l'italien.
  etymons: [{ dictId: latin, headword: collis, meaning: colline }]
  synonyms: [butte, coteau, hauteur]
  family: [collinaire]
- headword: colonie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Pays qu'un autre pays, plus fort, a pris et commande de loin.
    2: Territoire occupé et dirigé par un pays étranger.
    3: Territoire conquis, administré et exploité par une puissance étrangère.
    4: Pays soumis à une métropole, dont les habitants n'ont pas les mêmes droits que les conquérants.
    5: Possession de peuplement ou d'exploitation. Elle est administrée directement, tandis que le « protectorat » conserve un gouvernement local.
    6: Établissement fondé au loin par un peuple. En histoire grecque, c'est une cité indépendante, que seuls des cultes et des souvenirs lient d'ordinaire à sa métropole.
    7: Territoire dominé de l'extérieur. Le latin désignait un groupe de cultivateurs installés sur une terre conquise ; l'idée de groupe transplanté survit pour les abeilles et les vacanciers.
  childExample: Avant d'être un pays libre, le Sénégal était une colonie de la France.
  example: Ancienne colonie portugaise, le Brésil devint indépendant en 1822.
  otherSenses:
    - { minLevel: 1, text: "Groupe d'enfants qui partent en vacances avec des animateurs." }
    - { minLevel: 2, text: "Groupe d'animaux de même espèce qui vivent ensemble." }
    - { minLevel: 5, text: "Ensemble des personnes d'un même pays installées dans une ville étrangère." }
  plainEtymology: Vient d'un mot latin qui veut dire « cultiver la terre ».
  etymology: Du latin colonia, de colonus, « cultivateur », formé sur colere, « cultiver, habiter ».
  etymons: [{ dictId: latin, headword: colonia, meaning: établissement de colons }, { dictId: latin, headword: colere, meaning: cultiver }]
  synonyms: [possession]
  family: [colon, colonial, coloniser, décolonisation]
- headword: colossal
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Grand comme un géant.
    2: Extrêmement grand.
    3: Dont la taille ou l'importance dépasse de très loin l'ordinaire.
    4: D'une grandeur massive, qui impressionne et écrase.
    5: Aux dimensions d'une statue géante ; se dit aussi d'une fortune ou d'une erreur. Il évoque la masse, « immense » l'étendue.
    6: Très supérieur à l'échelle humaine. En architecture, qualifie l'ordre dont les colonnes ou les pilastres embrassent plusieurs étages, comme chez Michel-Ange au Capitole.
    7: Démesurément grand. Le nom grec désignait une statue de taille quelconque avant celle de Rhodes ; Kant réserve l'adjectif à ce qui est presque trop grand pour être présenté.
  childExample: Le géant soulève un rocher colossal, gros comme une maison.
  example: Le percement du canal exigea un travail colossal, digne des pharaons.
  plainEtymology: Vient de « colosse », le nom d'une statue géante.
  etymology: Dérivé de colosse, du latin colossus, emprunté au grec κολοσσός, « statue ».
  etymons: [{ dictId: latin, headword: colossus, meaning: statue géante }, { dictId: greek, headword: κολοσσός, meaning: statue }]
  synonyms: [gigantesque, énorme, monumental]
  family: [colosse, colossalement]
  forms: [colossale, colossaux]
- headword: combustion
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🔥
  levels:
    1: Ce qui se passe quand une chose brûle, comme une bûche dans la cheminée.
    2: Le fait de brûler.
    3: Réaction chimique dans laquelle un corps brûle en dégageant de la chaleur.
    4: Transformation qui consomme un combustible et du dioxygène, et libère énergie et gaz.
    5: Oxydation qui produit de la chaleur, avec ou sans flamme. Le mot nomme le processus, dont le « feu » est la manifestation visible.
    6: En thermochimie, oxydoréduction exothermique qui s'entretient elle-même ; incomplète faute de comburant, celle des corps carbonés produit suies et monoxyde de carbone.
    7: Action de brûler. On l'expliquait par le départ du phlogistique, jusqu'à ce que Lavoisier y reconnaisse, balance à l'appui, une combinaison avec l'oxygène.
  childExample: Dans la cheminée, la combustion du bois donne de la chaleur et des cendres.
  example: La combustion du charbon libère du dioxyde de carbone.
  plainEtymology: Vient d'un mot latin qui veut dire « brûler entièrement ».
  etymology: Du bas latin combustio, de comburere, « brûler entièrement ».
  etymons: [{ dictId: latin, headword: combustio, meaning: action de brûler }, { dictId: latin, headword: comburere, meaning: brûler entièrement }]
  family: [combustible, comburant, incombustible]
