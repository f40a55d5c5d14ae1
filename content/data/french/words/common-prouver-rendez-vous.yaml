- headword: prouver
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Montrer que tu dis vrai, par exemple en sortant une photo.
    2: Montrer qu'une chose est vraie, sans laisser de doute.
    3: Établir la vérité d'une affirmation par des faits ou par un raisonnement.
    4: Fournir des raisons assez fortes pour obliger même un sceptique à admettre un fait.
    5: Établir comme vrai et, par extension, manifester par des actes. Un seul fait peut y suffire, tandis que « démontrer » demande un enchaînement de raisons.
    6: En logique, dériver un énoncé à partir d'axiomes par des règles d'inférence ; Gödel a montré qu'aucun système formel cohérent n'y parvient pour toutes les vérités arithmétiques.
    7: En latin, trouver bon après examen, puis faire admettre ; le français a gardé l'établissement du vrai, laissant l'essai à « éprouver » et l'assentiment à « approuver ».
  childExample: Tu ne me crois pas ? Je vais te prouver que j'ai raison.
  example: Cet alibi suffira à prouver son innocence.
  otherSenses:
    - { minLevel: 2, text: "Montrer un sentiment ou une qualité par ses actes." }
  plainEtymology: Vient d'un mot latin qui veut dire « vérifier qu'une chose est bonne ».
  etymology: Du latin probare, « éprouver, approuver, démontrer », de probus, « de bonne qualité ».
  etymons: [{ dictId: latin, headword: probare, meaning: éprouver }, { dictId: latin, headword: probus, meaning: de bonne qualité }]
  synonyms: [démontrer, établir, attester]
  childSynonyms: [montrer]
  family: [preuve, éprouver, approuver]

- headword: prudent
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui fait attention au danger, par exemple en regardant avant de traverser.
    2: Qui réfléchit avant d'agir pour éviter les accidents.
    3: Qui mesure les conséquences de ses actes et évite les risques inutiles.
    4: Qui agit avec précaution, par sagesse ou parfois par manque d'audace.
    5: Attentif aux dangers, en parlant d'une personne ou de sa conduite. Procède d'un calcul, à la différence de « craintif », sans le soupçon propre à « méfiant ».
    6: En droit de la responsabilité, qualifie la personne normalement avisée et diligente, modèle abstrait auquel le juge compare une conduite pour y déceler une faute.
    7: Le latin désignait l'homme prévoyant et sage, doué de la φρόνησις d'Aristote ; l'usage moderne a réduit cette vertu de la décision juste à l'évitement du danger.
  childExample: Sois prudent, regarde des deux côtés avant de traverser.
  example: Avec ce verglas, il serait plus prudent de prendre le train.
  plainEtymology: Vient d'un mot latin qui veut dire « qui voit à l'avance ».
  etymology: Du latin prudens, « prévoyant, avisé », contraction de providens.
  etymons: [{ dictId: latin, headword: prudens, meaning: prévoyant }]
  synonyms: [circonspect, avisé, précautionneux]
  childSynonyms: [attentif, raisonnable]
  family: [prudence, prudemment, imprudent]
  forms: [prudente]

- headword: public
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Tous les gens qui regardent un spectacle et applaudissent à la fin.
    2: Ensemble des personnes qui assistent à un spectacle ou à un match.
    3: Ensemble des spectateurs, des auditeurs ou des lecteurs d'une œuvre.
    4: Ceux à qui s'adresse une œuvre, considérés comme un juge collectif qui fait son succès.
    5: Destinataires d'une œuvre ou d'un message. Ils peuvent être dispersés, alors que l'assistance et l'auditoire sont réunis en un même lieu.
    6: En sociologie, collectivité d'individus séparés qu'unit une attention commune ; Gabriel Tarde l'oppose à la foule et en lie l'essor à celui des journaux.
    7: Le nom désignait la collectivité et son intérêt avant de s'appliquer, au XVIIᵉ siècle, aux lecteurs et aux spectateurs, dont les Lumières feront le tribunal de l'opinion.
  childExample: À la fin du spectacle, tout le public applaudit les clowns.
  example: Ce film exigeant a séduit la critique, mais pas le grand public.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui est ouvert à tout le monde, comme un parc." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui relève de l'État ou concerne toute la collectivité." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui est connu de tous." }
    - { minLevel: 2, text: "Les gens en général." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui appartient au peuple ».
  etymology: Du latin publicus, « qui concerne le peuple ou l'État ».
  etymons: [{ dictId: latin, headword: publicus, meaning: qui concerne le peuple }]
  synonyms: [assistance, auditoire, audience]
  childSynonyms: [spectateurs]
  family: [publier, publicité, publiquement]
  forms: [publique]

- headword: puissant
  partOfSpeech: adjective
  minLevel: 2
  emoji: 💪
  levels:
    1: Qui a beaucoup de force, comme un lion ou le moteur d'une fusée.
    2: Qui a beaucoup de force ou de pouvoir.
    3: Capable de produire de grands effets ou d'imposer sa volonté.
    4: Doté de moyens d'action considérables, qui inspirent le respect ou la crainte.
    5: Qui peut beaucoup, dans l'ordre physique, social ou intellectuel. Insiste sur l'ampleur des effets, quand « robuste » dit la capacité de résister.
    6: En mécanique, se dit d'une machine qui fournit beaucoup d'énergie par unité de temps, qualité mesurée en watts et distincte de la force exercée.
    7: Ancien participe de « pouvoir », l'adjectif désigne celui qui peut ; détaché de la conjugaison, il a donné « tout-puissant », calque du latin omnipotens.
  childExample: La fusée décolle grâce à son moteur très puissant.
  example: Louis XIV fut le souverain le plus puissant de l'Europe de son temps.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Personne qui détient le pouvoir ou la richesse." }
  plainEtymology: Vient du verbe « pouvoir » et voulait dire « qui peut ».
  etymology: Ancien participe présent de pouvoir, qui remonte au latin posse.
  etymons: [{ dictId: latin, headword: posse, meaning: pouvoir }]
  synonyms: [fort, vigoureux, influent]
  family: [puissance, puissamment, impuissant]
  forms: [puissante]

- headword: quartier
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏘️
  levels:
    1: Les rues, les maisons et les magasins autour de chez toi, en ville.
    2: Partie d'une ville.
    3: Secteur d'une ville qui possède son caractère, sa population ou sa fonction propre.
    4: Portion de ville vécue comme un espace familier, où se nouent les relations de voisinage.
    5: Fraction d'une ville et, par métonymie, ses habitants. Ses limites tiennent surtout à l'usage, celles de l'arrondissement à une décision administrative.
    6: En géographie urbaine, unité intermédiaire entre l'îlot et la ville, identifiée par son bâti, sa composition sociale et les pratiques de ses habitants.
    7: D'abord le quart d'un tout, le mot a perdu sa valeur numérique pour nommer une portion de ville ou un cantonnement, d'où la vie sauve dans « faire quartier ».
  childExample: Mon ami habite dans le même quartier que moi, à deux rues d'ici.
  example: Montmartre est un quartier du nord de Paris.
  otherSenses:
    - { minLevel: 1, text: "Morceau d'un fruit, comme une orange ou une pomme." }
    - { minLevel: 2, text: "Phase de la Lune où l'on voit la moitié de son disque." }
    - { minLevel: 3, text: "Lieu où est installée une troupe ou son commandement." }
  plainEtymology: Vient de « quart », une des quatre parts d'un tout.
  etymology: Dérivé de quart, du latin quartus, « quatrième ».
  etymons: [{ dictId: latin, headword: quartus, meaning: quatrième }]
  synonyms: [secteur, voisinage]
  family: [quart, quatre, écarteler]

- headword: question
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ❓
  levels:
    1: Ce que tu demandes pour savoir quelque chose, comme « quel âge as-tu ? ».
    2: Phrase par laquelle on demande un renseignement.
    3: Demande adressée à quelqu'un pour obtenir une information ou vérifier ses connaissances.
    4: Interrogation qui appelle une réponse et peut traduire la curiosité, le doute ou le reproche.
    5: Demande d'information et, par extension, sujet à débattre. Elle attend une parole, là où la requête attend un acte.
    6: En sémantique, acte interrogatif analysé par l'ensemble de ses réponses possibles ; elle est totale si l'on répond par oui ou non, partielle si elle porte sur un constituant.
    7: Recherche, puis enquête en latin, le mot a nommé l'exercice scolastique de la discussion et la torture judiciaire, abolie sous Louis XVI, autant que la simple demande.
  childExample: Je lève le doigt pour poser une question à la maîtresse.
  example: Le témoin a refusé de répondre à la question du juge.
  otherSenses:
    - { minLevel: 2, text: "Sujet dont on parle ou problème à examiner." }
    - { minLevel: 4, text: "Autrefois, torture infligée pour obtenir des aveux." }
  plainEtymology: Vient d'un mot latin qui veut dire « recherche ».
  etymology: Du latin quaestio, « recherche, enquête », de quaerere, « chercher ».
  etymons: [{ dictId: latin, headword: quaestio, meaning: recherche }, { dictId: latin, headword: quaerere, meaning: chercher }]
  synonyms: [interrogation, demande]
  family: [questionner, questionnaire, questionnement]

- headword: quitter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Partir d'un endroit, comme quand tu sors de l'école le soir.
    2: S'en aller d'un lieu ou s'éloigner de quelqu'un.
    3: Laisser un lieu, une personne ou une activité, pour un temps ou pour toujours.
    4: Se séparer de ce à quoi l'on était lié, du simple départ à la rupture.
    5: S'éloigner d'un lieu ou d'un être et, par euphémisme, mourir. N'implique pas le manquement à un devoir que dénonce « abandonner ».
    6: En sémantique du mouvement, verbe de déplacement à polarité initiale, dont l'objet direct désigne le lieu de départ, sans rien dire du but ni de la manière.
    7: D'abord libérer d'une dette, tenir quitte, le verbe a signifié céder, renoncer, puis laisser un lieu ; « quittance » et « acquitter » gardent le sens juridique.
  childExample: L'oisillon sait voler, il va bientôt quitter son nid.
  example: Les clients doivent quitter leur chambre avant midi.
  otherSenses:
    - { minLevel: 2, text: "Enlever un vêtement." }
    - { minLevel: 3, text: "Rompre avec la personne dont on partageait la vie." }
  plainEtymology: Vient de « quitte », qui se dit de celui qui ne doit plus rien.
  etymology: Dérivé de quitte, issu par le latin médiéval de quietus, « tranquille ».
  etymons: [{ dictId: latin, headword: quietus, meaning: tranquille }]
  synonyms: [laisser, abandonner]
  family: [quitte, quittance, acquitter]

- headword: raconter
  partOfSpeech: verb
  minLevel: 1
  emoji: 📖
  levels:
    1: Dire une histoire, ou dire ce que tu as fait dans ta journée.
    2: Dire ce qui s'est passé, en vrai ou dans une histoire.
    3: Faire le récit d'événements réels ou imaginaires.
    4: Exposer des faits en les ordonnant pour intéresser, quitte à les embellir.
    5: Faire un récit et, péjorativement, débiter des inventions. Plus courant que « narrer », il ne promet pas l'exactitude de « relater ».
    6: En narratologie, représenter une suite d'événements par la voix d'un narrateur, acte que Genette distingue de l'histoire elle-même et du récit qui en résulte.
    7: Faire un récit fut d'abord énumérer, « conter » et « compter » étant un même verbe ; Ricœur voit dans cette mise en intrigue ce qui rend le temps humain.
  childExample: Mamie va me raconter une histoire qu'elle a inventée.
  example: Je n'ai pas vu le film, évite de m'en raconter la fin.
  otherSenses:
    - { minLevel: 2, text: "Dire des choses fausses ou peu sérieuses." }
  plainEtymology: Vient de « conter », qui était autrefois le même mot que « compter ».
  etymology: De re- et de l'ancien français aconter, formé sur conter, du latin computare, « calculer ».
  etymons: [{ dictId: latin, headword: computare, meaning: calculer }]
  synonyms: [conter, narrer, relater]
  childSynonyms: [dire]
  family: [conte, conteur, racontar]

- headword: radio
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📻
  levels:
    1: Appareil sans images qui fait entendre des chansons et les nouvelles.
    2: Appareil qui reçoit des émissions sonores envoyées de loin.
    3: Diffusion de programmes sonores par les ondes ; appareil qui les reçoit.
    4: Média de la voix et du direct, qui accompagne l'auditeur sans retenir son regard.
    5: Transmission du son à distance et, par métonymie, la station ou le récepteur. Elle impose un flux continu, tandis que le podcast s'écoute à la demande.
    6: En télécommunications, transmission sans fil d'un signal par modulation d'une onde électromagnétique porteuse, en amplitude, en fréquence ou en phase.
    7: Cette abréviation, qui ne garde que l'idée de rayon, a supplanté « TSF » pour la diffusion sonore ; la même troncation a créé son homonyme médical.
  childExample: Dans la voiture, papa allume la radio pour écouter les informations.
  example: Cette station de radio compte deux millions d'auditeurs.
  otherSenses:
    - { minLevel: 1, text: "Image de l'intérieur du corps, où le médecin voit les os." }
    - { minLevel: 2, text: "Station qui diffuse des émissions sonores." }
  plainEtymology: Vient d'un mot latin qui veut dire « rayon ».
  etymology: Abréviation de radiodiffusion ou de radiographie, dont le premier élément vient du latin radius, « rayon ».
  etymons: [{ dictId: latin, headword: radius, meaning: rayon }]
  synonyms: [poste, transistor, radiodiffusion]
  family: [radiophonique, autoradio, radiographie]

- headword: raison
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce que tu réponds quand on te demande « pourquoi ? ».
    2: Ce qui explique un acte ou un événement.
    3: Cause ou motif qui permet de comprendre un fait ou de justifier une conduite.
    4: Motif que l'on peut énoncer et soumettre au jugement d'autrui.
    5: Ce qui rend compte d'un acte, et la faculté qui le conçoit. Elle justifie, alors que la cause produit et que le prétexte dissimule.
    6: En philosophie de l'action, considération qui rend une conduite intelligible ; Davidson soutient, contre les héritiers de Wittgenstein, qu'elle en est aussi la cause.
    7: Le latin ratio, le compte, a traduit λόγος, d'où à la fois le motif, la proportion et la faculté de juger ; le « livre de raison » restait un registre de comptes.
  childExample: Pour quelle raison es-tu en retard ?
  example: Il a démissionné sans donner la moindre raison.
  otherSenses:
    - { minLevel: 1, text: "« Avoir raison », c'est ne pas se tromper." }
    - { minLevel: 3, text: "Faculté de penser avec logique et de distinguer le vrai du faux." }
    - { minLevel: 4, text: "Nombre constant qui fait passer d'un terme au suivant dans une suite arithmétique ou géométrique." }
  plainEtymology: Vient d'un mot latin qui veut dire « calcul ».
  etymology: Du latin ratio, « calcul », puis « faculté de raisonner, explication ».
  etymons: [{ dictId: latin, headword: ratio, meaning: calcul }]
  synonyms: [motif, cause, explication]
  family: [raisonner, raisonnable, raisonnement, déraison]

- headword: ramener
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Accompagner quelqu'un pour qu'il rentre chez lui, par exemple après une fête.
    2: Faire revenir quelqu'un avec soi à l'endroit d'où il est parti.
    3: Conduire de nouveau une personne ou un animal à son point de départ.
    4: Faire revenir, en le guidant, celui qui s'était éloigné ou égaré.
    5: Reconduire et, au figuré, rétablir un état. L'usage soigné le réserve à ce qui se meut, et emploie « rapporter » pour ce que l'on porte.
    6: Faire revenir à un point connu ; en mathématiques, réduire un problème à un cas déjà résolu ou plus simple, par exemple au moyen d'un changement de variable.
    7: Faire revenir en conduisant ; sa base, « mener », vient du verbe latin de la menace, appliqué aux bouviers qui poussaient leurs bêtes à grands cris.
  childExample: Après la fête, la maman de Zoé va me ramener à la maison.
  example: Un car viendra ramener les voyageurs à leur point de départ.
  otherSenses:
    - { minLevel: 2, text: "Faire revenir un état, comme le calme ou la paix." }
    - { minLevel: 3, text: "Réduire à un niveau plus bas ou à une forme plus simple." }
  plainEtymology: Est formé de « re- », qui marque le retour, et de « amener ».
  etymology: De re- et amener, dérivé de mener, qui remonte au latin minari, « menacer », d'où « pousser des bêtes ».
  etymons: [{ dictId: latin, headword: minari, meaning: menacer }]
  synonyms: [raccompagner, reconduire]
  family: [mener, amener, emmener]

- headword: ranger
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Remettre chaque chose à sa place, comme tes jouets dans leur coffre.
    2: Mettre de l'ordre dans un lieu ou dans ses affaires.
    3: Disposer des objets à la place qui leur est destinée.
    4: Rétablir un ordre habituel, pour dégager l'espace et retrouver aisément les choses.
    5: Mettre en place et, au figuré, compter dans une catégorie. L'ordre peut être de simple commodité, alors que « classer » exige un critère.
    6: En mathématiques élémentaires, disposer des nombres ou des grandeurs selon une relation d'ordre, croissant ou décroissant, opération distincte du regroupement en classes.
    7: Mettre en rang, d'abord des troupes, d'où la « bataille rangée » ; le verbe a signifié soumettre à l'âge classique, avant de se consacrer à l'ordre domestique.
  childExample: Quel désordre ! Va vite ranger ta chambre.
  example: Il manque un placard pour ranger la vaisselle.
  otherSenses:
    - { minLevel: 1, text: "« Se ranger », c'est se mettre en rang ou s'écarter pour laisser passer." }
    - { minLevel: 4, text: "« Se ranger à » un avis, c'est finir par l'adopter." }
  plainEtymology: Vient de « rang » et voulait dire « mettre en rang ».
  etymology: Dérivé de rang, d'un mot francique signifiant « cercle, assemblée ».
  synonyms: [ordonner, classer]
  family: [rang, rangement, déranger, arranger]

- headword: rapide
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🐆
  levels:
    1: Qui va très vite, comme un guépard ou une voiture de course.
    2: Qui se déplace vite ou qui prend peu de temps.
    3: Qui parcourt une grande distance ou accomplit une action en peu de temps.
    4: Qui va vite, avec une idée d'efficacité ou, pour un examen, de légèreté.
    5: Doué de vitesse et, au figuré, prompt à comprendre. Reste neutre, là où « hâtif » et « expéditif » blâment le manque de soin.
    6: En physiologie, qualifie les fibres musculaires à contraction brève et puissante, vite fatigables, que le sprint sollicite davantage que l'endurance.
    7: En latin, se dit du courant qui emporte tout ; la violence s'est effacée devant la vitesse, et le mot a remplacé « vite » dans son ancien emploi d'adjectif.
  childExample: Le lièvre est bien plus rapide que la tortue.
  example: L'avion reste le moyen le plus rapide de traverser l'Atlantique.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Partie d'une rivière où le courant est violent." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui emporte tout », comme un torrent.
  etymology: Du latin rapidus, « qui entraîne, impétueux », de rapere, « emporter ».
  etymons: [{ dictId: latin, headword: rapidus, meaning: impétueux }, { dictId: latin, headword: rapere, meaning: emporter }]
  synonyms: [vif, prompt, véloce]
  family: [rapidement, rapidité]

- headword: rappeler
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Redire une chose à quelqu'un pour qu'il ne l'oublie pas.
    2: Faire revenir quelque chose à la mémoire.
    3: Remettre en mémoire un fait, une règle ou une obligation.
    4: Ramener à l'esprit ce qui est censé être connu, parfois sur un ton de reproche.
    5: Faire revenir par un appel et, au figuré, à la mémoire. Au pronominal, il se construit directement, à la différence de « se souvenir de ».
    6: En psychologie de la mémoire, récupérer une information en son absence, librement ou à l'aide d'un indice, tâche plus exigeante que la simple reconnaissance.
    7: Le verbe figure le souvenir comme un absent que l'on fait revenir de la voix ; la même image gouverne le latin revocare et le français « évoquer ».
  childExample: J'oublie toujours mon goûter, pense à me le rappeler !
  example: Dois-je vous rappeler, une fois de plus, qu'il est interdit de fumer ?
  otherSenses:
    - { minLevel: 1, text: "« Se rappeler » une chose, c'est s'en souvenir." }
    - { minLevel: 1, text: "Téléphoner de nouveau à quelqu'un." }
    - { minLevel: 2, text: "Appeler quelqu'un pour le faire revenir." }
    - { minLevel: 2, text: "Faire penser à autre chose par ressemblance." }
  plainEtymology: Est formé de « re- » et de « appeler », comme si on appelait un souvenir.
  etymology: De re- et appeler, du latin appellare, « adresser la parole ».
  etymons: [{ dictId: latin, headword: appellare, meaning: adresser la parole }]
  synonyms: [remémorer, évoquer, redire]
  family: [rappel, appeler, appel]

- headword: rapport
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce qui relie deux choses, comme les nuages et la pluie.
    2: Lien ou point commun entre deux choses.
    3: Relation que l'esprit constate ou établit entre des faits, des idées ou des grandeurs.
    4: Lien de ressemblance, de cause ou de proportion, que fait apparaître une comparaison.
    5: Lien entre des choses et, au pluriel, entre des personnes. Plus abstrait que « lien », il se prête mieux que « relation » à l'idée de mesure.
    6: En mathématiques, comparaison de deux grandeurs de même espèce par leur quotient ; l'égalité de deux d'entre eux définit, chez Euclide, la proportion.
    7: Nom de ce qu'on rapporte, récit ou revenu, il a pris le sens de lien à partir du geste qui porte une chose contre une autre pour les comparer.
  childExample: Ta réponse n'a aucun rapport avec ma question.
  example: Ce restaurant offre un excellent rapport qualité-prix.
  otherSenses:
    - { minLevel: 2, text: "Texte ou exposé qui rend compte de ce que l'on a vu ou étudié." }
    - { minLevel: 3, text: "Au pluriel, relations entre des personnes ou des pays." }
    - { minLevel: 2, text: "« Par rapport à » veut dire en comparaison de." }
  plainEtymology: Vient du verbe « rapporter ».
  etymology: Tiré de rapporter, qui remonte au latin apportare, « apporter ».
  etymons: [{ dictId: latin, headword: apportare, meaning: apporter }]
  synonyms: [lien, relation, corrélation]
  family: [rapporter, rapporteur, apport]

- headword: rapporter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Revenir avec une chose, comme le chien avec la balle qu'on a lancée.
    2: Remettre une chose là où on l'a prise, ou l'avoir avec soi en revenant.
    3: Apporter un objet à son lieu d'origine, à son propriétaire ou au retour d'un voyage.
    4: Revenir chargé de quelque chose, que l'on restitue ou dont on fait profiter les autres.
    5: Porter au retour un objet et, au figuré, une nouvelle ou un gain. Se dit de ce qu'on porte, « ramener » de ce qu'on conduit.
    6: Apporter ce qu'on a recueilli ailleurs ; en linguistique, insérer dans son propre discours les paroles d'autrui, sur le mode direct, indirect ou indirect libre.
    7: Porter en retour ; cette formation française a retrouvé presque tous les sens du latin referre, restituer, relater et mettre en relation, que « référer » ne couvre qu'en partie.
  childExample: J'ai appris à mon chien à rapporter la balle.
  example: Pensez à rapporter ces livres à la bibliothèque avant samedi.
  otherSenses:
    - { minLevel: 1, text: "Aller dire à un adulte la bêtise d'un autre enfant." }
    - { minLevel: 2, text: "Faire gagner de l'argent ou des points." }
    - { minLevel: 3, text: "Faire le récit de ce que l'on a vu ou entendu." }
    - { minLevel: 3, text: "« Se rapporter à », c'est avoir un lien avec." }
  plainEtymology: Est formé de « re- », qui marque le retour, et de « apporter ».
  etymology: De re- et apporter, du latin apportare, composé de portare, « porter ».
  etymons: [{ dictId: latin, headword: apportare, meaning: apporter }, { dictId: latin, headword: portare, meaning: porter }]
  synonyms: [rendre, restituer, ramener]
  family: [rapport, rapporteur, apporter]

- headword: rater
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne pas y arriver, comme quand ton ballon passe à côté du but.
    2: Ne pas réussir ce que l'on voulait faire.
    3: Manquer sa cible ou échouer dans une entreprise.
    4: Manquer ce qui semblait à portée, par maladresse ou par malchance.
    5: Ne pas atteindre une cible et, par extension, gâcher une occasion, un plat, sa vie. Plus parlé que « manquer », il l'est moins que « louper ».
    6: Dans le vocabulaire des armes à feu, ne pas partir, en parlant du coup dont l'amorce n'enflamme pas la charge ; d'où, en général, échouer.
    7: Dit au XVIIIᵉ siècle de l'arme qui ne part pas, le verbe est passé au tireur, puis à tout échec ; le siècle suivant en a tiré la figure du raté.
  childExample: Vise bien, sinon tu vas rater la cible.
  example: Faute d'avoir révisé, il craint de rater son examen.
  otherSenses:
    - { minLevel: 1, text: "Arriver trop tard pour prendre un bus ou pour voir quelqu'un." }
  plainEtymology: Vient de « prendre un rat », qui se disait d'un fusil dont le coup ne partait pas.
  etymology: Dérivé de rat, d'après l'ancienne locution prendre un rat, « ne pas partir », dite d'une arme à feu.
  synonyms: [manquer, louper, échouer]
  family: [raté, ratage]

- headword: ravir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Rendre quelqu'un très content, comme le fait une belle surprise.
    2: Faire un très grand plaisir à quelqu'un.
    3: Remplir de joie ou d'admiration.
    4: Causer un plaisir si vif qu'il transporte ; la politesse en affaiblit souvent le sens.
    5: Proprement, enlever de force ; au figuré, transporter de joie. Dit un effet plus intense que « plaire » et plus soudain que « charmer ».
    6: Transporter de joie, hors de soi-même ; en théologie mystique, arracher l'âme à ses sens pour l'élever dans l'extase, à l'exemple de saint Paul emporté jusqu'au troisième ciel.
    7: Du rapt à l'extase, puis au simple contentement, le verbe a perdu sa violence ; « ravisseur » et « ravissant » conservent les deux extrémités de ce parcours.
  childExample: Ce joli bouquet va ravir mamie, elle qui adore les fleurs.
  example: Cette robe vous va à ravir.
  otherSenses:
    - { minLevel: 4, register: formal, text: "Enlever quelqu'un ou prendre quelque chose par la force ou par la ruse." }
  plainEtymology: Vient d'un mot latin qui veut dire « emporter », car la joie nous emporte.
  etymology: D'une forme populaire du latin rapere, « enlever de force ».
  etymons: [{ dictId: latin, headword: rapere, meaning: enlever de force }]
  synonyms: [enchanter, charmer, réjouir]
  family: [ravi, ravissant, ravissement, ravisseur]

- headword: réaliser
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Faire pour de vrai ce qu'on avait imaginé, comme construire la cabane de ses rêves.
    2: Faire exister ce qui n'était qu'une idée.
    3: Rendre effectif un projet, mener à bien un ouvrage.
    4: Donner corps à une idée ou à un désir, avec le sentiment d'un accomplissement.
    5: Faire passer du projet au fait. Met l'accent sur le résultat obtenu, tandis qu'« exécuter » souligne la conformité à un ordre ou à un modèle.
    6: Rendre effectif ce qui n'était que virtuel ; en finance, convertir un actif en argent, de sorte que la plus-value, jusque-là latente, se trouve acquise.
    7: Rendre réel, d'abord dans la langue du droit ; le sens de « se rendre compte », calqué sur l'anglais, s'est imposé malgré la longue résistance des puristes.
  childExample: En nageant avec les dauphins, Inès va réaliser son rêve.
  example: Il leur a fallu dix ans pour réaliser ce projet, de l'esquisse à l'inauguration.
  otherSenses:
    - { minLevel: 2, text: "Se rendre compte de quelque chose." }
    - { minLevel: 3, text: "Diriger le tournage d'un film ou d'une émission." }
  plainEtymology: Vient de « réel » et veut dire « rendre réel ».
  etymology: Dérivé de réel, d'après le latin tardif realis, de res, « chose ».
  etymons: [{ dictId: latin, headword: res, meaning: chose }]
  synonyms: [accomplir, concrétiser, effectuer]
  childSynonyms: [faire]
  family: [réalisation, réalisateur, réalisable, réel]

- headword: réalité
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qui existe pour de vrai, pas seulement dans les rêves ou les contes.
    2: Tout ce qui existe vraiment.
    3: Caractère de ce qui existe en fait ; ensemble des choses et des faits existants.
    4: Ce qui est, par opposition aux désirs et aux illusions, souvent avec une idée de dureté.
    5: Existence effective et, par métonymie, le monde existant. Elle appartient aux choses, tandis que la vérité appartient aux jugements portés sur elles.
    6: En psychanalyse, monde extérieur dont les exigences obligent à différer la satisfaction ; Freud en fait un principe qui vient corriger celui du plaisir.
    7: Forgé par la scolastique, notamment chez Duns Scot, le terme désigne d'abord la teneur d'une chose ; Descartes lui reconnaît encore des degrés, avant qu'il se confonde avec l'existence.
  childExample: Les dragons existent dans les contes, mais pas dans la réalité.
  example: Il a tendance à confondre la fiction et la réalité.
  otherSenses:
    - { minLevel: 2, text: "« En réalité » veut dire en fait, malgré les apparences." }
  plainEtymology: Vient d'un mot latin qui veut dire « chose ».
  etymology: Du latin médiéval realitas, dérivé de realis, lui-même de res, « chose ».
  etymons: [{ dictId: latin, headword: res, meaning: chose }]
  synonyms: [réel, existence, vérité]
  family: [réel, réaliser, réaliste, irréalité]

- headword: recevoir
  partOfSpeech: verb
  minLevel: 1
  emoji: 📬
  levels:
    1: Avoir une chose que quelqu'un te donne ou t'envoie, comme un cadeau.
    2: Obtenir ce qui nous est donné ou envoyé.
    3: Entrer en possession de ce qui est offert, transmis ou dû.
    4: Être le destinataire d'une chose, bonne ou mauvaise, sans l'avoir nécessairement demandée.
    5: Se voir remettre une chose et, pour une personne, l'accueillir. N'implique ni l'effort d'« obtenir » ni le consentement d'« accepter ».
    6: En anthropologie, accepter un don, deuxième des trois obligations décrites par Mauss, entre donner et rendre ; s'y dérober revient à refuser l'alliance.
    7: Le latin recipere, reprendre, puis accueillir, a fourni le verbe du destinataire ; le sens d'admettre pour vrai survit dans « idées reçues » et « recevable ».
  childExample: J'aime recevoir des cartes postales dans ma boîte aux lettres.
  example: Vous devriez recevoir votre colis sous trois jours.
  otherSenses:
    - { minLevel: 1, text: "Accueillir quelqu'un chez soi." }
    - { minLevel: 1, text: "Être touché par un coup ou par un objet." }
    - { minLevel: 3, text: "Admettre un candidat à un examen." }
  plainEtymology: Vient d'un mot latin qui veut dire « prendre, accueillir ».
  etymology: Du latin recipere, « reprendre, accueillir », composé de capere, « prendre ».
  etymons: [{ dictId: latin, headword: recipere, meaning: accueillir }, { dictId: latin, headword: capere, meaning: prendre }]
  synonyms: [obtenir, recueillir, percevoir]
  family: [réception, reçu, receveur, recevable]

- headword: recherche
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🔎
  levels:
    1: Ce que tu fais quand tu fouilles partout pour trouver quelque chose.
    2: Effort que l'on fait pour trouver une chose ou une personne.
    3: Action menée avec méthode pour découvrir ou obtenir quelque chose.
    4: Démarche patiente et orientée vers un objet dont la découverte n'est pas assurée.
    5: Effort pour trouver et, par extension, raffinement étudié. Plus méthodique que la quête, elle est moins liée aux témoignages que l'enquête.
    6: En politique scientifique, travail systématique visant à accroître les connaissances, dit fondamental s'il n'a pas d'usage en vue, appliqué s'il poursuit un but pratique.
    7: L'action de chercher avec soin, dite de la vérité chez Malebranche et du temps perdu chez Proust, est devenue au XXᵉ siècle, sans complément, une institution et un métier.
  childExample: Les pirates partent à la recherche du trésor.
  example: Tapez ce mot dans un moteur de recherche.
  otherSenses:
    - { minLevel: 2, text: "Travail des scientifiques pour faire des découvertes." }
    - { minLevel: 4, text: "Raffinement dans le style ou dans la tenue." }
  plainEtymology: Vient de « chercher », né d'un mot latin qui veut dire « faire le tour ».
  etymology: Tiré de rechercher, formé sur chercher, du bas latin circare, « faire le tour ».
  etymons: [{ dictId: latin, headword: circare, meaning: faire le tour }]
  synonyms: [quête, enquête, investigation]
  family: [rechercher, chercher, chercheur]

- headword: rechercher
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Regarder partout pour trouver, comme la police quand un voleur se cache.
    2: Essayer de trouver avec beaucoup de soin.
    3: S'efforcer avec méthode de découvrir une personne, un objet ou une cause.
    4: Poursuivre avec persévérance ce qui se dérobe ou ce à quoi l'on attache du prix.
    5: Tâcher de découvrir et, au figuré, d'obtenir. Enchérit sur « chercher » par la méthode et la durée, sans admettre comme lui un infinitif.
    6: S'appliquer à découvrir ; en analyse médicale, soumettre un prélèvement à un test pour y déceler un agent ou une substance, sans nécessairement en mesurer la quantité.
    7: Chercher avec insistance, le préfixe marquant l'intensité plutôt que la répétition ; la langue classique l'employait aussi pour briguer la main de quelqu'un.
  childExample: Les sauveteurs partent rechercher les promeneurs perdus dans la forêt.
  example: Les experts devront rechercher les causes de l'incendie.
  otherSenses:
    - { minLevel: 2, text: "Aller reprendre une personne ou une chose laissée quelque part." }
    - { minLevel: 3, text: "Tenter d'obtenir un avantage, comme le calme ou le succès." }
  plainEtymology: Est formé de « chercher » et de « re- », qui le rend plus fort.
  etymology: De re- et chercher, du bas latin circare, « faire le tour », de circa, « autour ».
  etymons: [{ dictId: latin, headword: circare, meaning: faire le tour }, { dictId: latin, headword: circa, meaning: autour }]
  synonyms: [chercher, traquer]
  family: [recherche, chercher, chercheur]

- headword: recommencer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🔁
  levels:
    1: Faire encore une fois depuis le début, comme une tour de cubes qui est tombée.
    2: Faire de nouveau ce que l'on a déjà fait.
    3: Reprendre une action à son début ou après une interruption.
    4: Repartir du début, avec la lassitude de l'effort perdu ou l'espoir d'une seconde chance.
    5: Entreprendre à nouveau et, absolument, récidiver. Renvoie d'ordinaire au point de départ, alors que « reprendre » repart du point d'arrêt.
    6: En linguistique, semi-auxiliaire qui marque l'entrée dans une action et présuppose qu'elle a déjà eu lieu puis cessé, cumulant les aspects inchoatif et itératif.
    7: Commencer de nouveau, alliance paradoxale de l'inaugural et du répété, dont Valéry tire la mer « toujours recommencée » du Cimetière marin.
  childExample: Ma tour est tombée, je dois tout recommencer depuis le début.
  example: Ruiné, il a dû tout recommencer à zéro.
  otherSenses:
    - { minLevel: 1, text: "Se produire de nouveau, comme la pluie après une éclaircie." }
  plainEtymology: Est formé de « re- », qui veut dire « encore », et de « commencer ».
  etymology: De re- et commencer, issu d'un composé populaire du latin initiare, « initier », puis « débuter ».
  etymons: [{ dictId: latin, headword: initiare, meaning: initier }]
  synonyms: [refaire, reprendre, répéter]
  family: [commencer, commencement, recommencement]

- headword: reconnaître
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Savoir qui est quelqu'un parce que tu l'as déjà vu ou entendu.
    2: Retrouver dans sa mémoire qui est une personne ou ce qu'est une chose.
    3: Identifier quelqu'un ou quelque chose grâce à un souvenir ou à un signe.
    4: Retrouver du connu dans ce qui se présente, malgré le temps ou les apparences.
    5: Identifier et, par extension, admettre pour vrai ou légitime. Suppose une familiarité antérieure, dont « identifier » peut se passer.
    6: En neuropsychologie, apparier une perception à une représentation mémorisée ; cette capacité est atteinte dans les agnosies, alors que les sens restent intacts.
    7: De l'identification à l'aveu et à la gratitude, le verbe déploie une polysémie dont Ricœur a tiré un parcours philosophique, allant de l'actif à la demande d'être reconnu.
  childExample: Avec ce déguisement, personne ne va te reconnaître !
  example: Il avait tant vieilli que j'ai eu du mal à le reconnaître.
  otherSenses:
    - { minLevel: 2, text: "Avouer une faute ou admettre qu'une chose est vraie." }
    - { minLevel: 3, text: "Admettre officiellement un État, un droit ou un enfant comme le sien." }
    - { minLevel: 3, text: "Explorer un terrain avant de s'y engager." }
  plainEtymology: Vient d'un mot latin qui veut dire « connaître de nouveau ».
  etymology: Du latin recognoscere, « retrouver dans sa mémoire, inspecter », de cognoscere, « connaître ».
  etymons: [{ dictId: latin, headword: recognoscere, meaning: reconnaître }, { dictId: latin, headword: cognoscere, meaning: connaître }]
  synonyms: [identifier, distinguer]
  family: [reconnaissance, reconnaissable, reconnaissant, connaître]

- headword: reculer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire des pas en arrière.
    2: Aller vers l'arrière.
    3: Se déplacer vers l'arrière, généralement sans se retourner.
    4: Aller en arrière, souvent sous l'effet de la peur ou devant plus fort que soi.
    5: Perdre du terrain et, au figuré, renoncer ou décroître. On reste face à ce dont on s'éloigne, au contraire de celui qui fuit.
    6: En géomorphologie, voir sa limite se déplacer vers l'arrière, comme une falaise érodée ou le front d'un glacier, dont la glace continue pourtant d'avancer.
    7: Formé sur le nom du derrière, ce verbe du mouvement rétrograde a perdu toute trivialité, comme « acculer » ; son dérivé « recul » dit même la distance du jugement.
  childExample: Tu es trop près du bord, il faut reculer de trois pas.
  example: Engagé dans une impasse, le camion a dû reculer sur cent mètres.
  otherSenses:
    - { minLevel: 2, text: "Renoncer devant une difficulté." }
    - { minLevel: 2, text: "Déplacer une chose vers l'arrière, ou la remettre à plus tard." }
    - { minLevel: 3, text: "Diminuer, en parlant d'une maladie ou du chômage." }
  plainEtymology: Vient d'un vieux mot qui désigne le derrière.
  etymology: Formé avec re- sur le nom issu du latin culus, « derrière ».
  synonyms: [se replier, rétrograder, refluer]
  childSynonyms: [faire marche arrière]
  family: [recul, reculade, à reculons]

- headword: récupérer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Aller reprendre une chose à toi, comme ton ballon tombé chez le voisin.
    2: Reprendre ce que l'on avait perdu, prêté ou laissé.
    3: Rentrer en possession d'un bien dont on était séparé.
    4: Reprendre ce qui risquait d'être perdu, pour en retrouver l'usage.
    5: Ravoir un bien ou ses forces et, péjorativement, détourner une cause. Courant et concret, il laisse à « recouvrer » la santé, la liberté et les créances.
    6: Rentrer en possession de ce qu'on a perdu ; en physiologie de l'effort, retrouver ses capacités par reconstitution des réserves énergétiques, réhydratation et réparation des fibres musculaires.
    7: Doublet savant de « recouvrer », le verbe de la reprise s'est étendu aux déchets avec l'industrie, puis, autour de 1968, à la contestation neutralisée par le pouvoir.
  childExample: Je sonne chez le voisin pour récupérer mon ballon.
  example: Les passagers sont invités à récupérer leurs bagages sur le tapis numéro trois.
  otherSenses:
    - { minLevel: 2, text: "Retrouver ses forces après un effort ou une maladie." }
    - { minLevel: 2, text: "Ramasser des objets usagés pour les réutiliser." }
    - { minLevel: 4, text: "Détourner à son profit une idée ou un mouvement." }
  plainEtymology: Vient d'un mot latin qui veut dire « reprendre ».
  etymology: Du latin recuperare, « rentrer en possession », qui a aussi donné recouvrer.
  etymons: [{ dictId: latin, headword: recuperare, meaning: reprendre }]
  synonyms: [reprendre, retrouver, recouvrer]
  family: [récupération, récupérable, irrécupérable]

- headword: réel
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui existe pour de vrai, comme un cheval, et pas comme une licorne.
    2: Qui existe vraiment, qui n'est pas inventé.
    3: Qui existe ou s'est produit en fait, hors de l'imagination.
    4: Qui existe effectivement, en dépit des apparences ou des doutes ; devant le nom, notable.
    5: Doté d'une existence effective, par opposition au fictif, à l'apparent ou au possible. Qualifie les choses, quand « vrai » qualifie d'abord les énoncés.
    6: En économie, se dit d'une grandeur effective, salaire ou taux d'intérêt, une fois corrigée de la hausse des prix, par opposition à sa valeur nominale.
    7: D'abord « relatif aux choses », comme les droits que les juristes opposent aux droits personnels, l'adjectif doit à la scolastique de désigner ce qui existe hors de l'esprit.
  childExample: Ce monstre n'est pas réel, il n'existe que dans le film.
  example: Le roman mêle un personnage réel à des figures imaginaires.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Le monde tel qu'il est." }
    - { minLevel: 4, text: "Se dit de tout nombre, rationnel ou irrationnel, qui repère un point sur une droite graduée." }
  plainEtymology: Vient d'un mot latin qui veut dire « chose ».
  etymology: Du latin tardif realis, « relatif aux choses », dérivé de res, « chose ».
  etymons: [{ dictId: latin, headword: res, meaning: chose }]
  synonyms: [vrai, véritable, effectif]
  family: [réalité, réellement, irréel, réaliser]
  forms: [réelle]

- headword: refaire
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire encore une fois, comme un lacet qui s'est défait.
    2: Faire de nouveau, de la même façon ou en mieux.
    3: Exécuter une nouvelle fois ce qui a déjà été accompli.
    4: Reprendre entièrement un ouvrage, en général parce que le premier résultat ne satisfait plus.
    5: Faire à nouveau, à l'identique ou tout autrement, comme on le dit de sa vie ou du monde. Va plus loin que « retoucher » et « réparer ».
    6: Faire de nouveau, sur un autre modèle ; en linguistique historique, remodeler une forme héritée, comme l'ancien « nous amons », aligné par analogie sur « il aime ».
    7: Faire une seconde fois, ou remettre en état, selon les deux valeurs du préfixe ; le latin reficere disait aussi la restauration des forces, d'où « réfectoire ».
  childExample: Mon lacet est défait, je dois refaire le nœud.
  example: Le total est faux, il faut refaire tous les calculs.
  otherSenses:
    - { minLevel: 2, text: "Remettre à neuf une pièce, un toit ou une route." }
  plainEtymology: Est formé de « re- », qui veut dire « encore », et de « faire ».
  etymology: De re- et faire, du latin facere.
  etymons: [{ dictId: latin, headword: facere, meaning: faire }]
  synonyms: [recommencer, répéter, réitérer]
  family: [faire, défaire, réfection]

- headword: réfléchir
  partOfSpeech: verb
  minLevel: 1
  emoji: 🤔
  levels:
    1: Chercher dans sa tête avant de répondre, comme pour une devinette.
    2: Penser à quelque chose avec attention.
    3: Examiner une question dans son esprit avant de juger ou d'agir.
    4: Prendre le temps de peser une idée, en résistant à son premier mouvement.
    5: Proprement, renvoyer un rayon ; au figuré, ramener sa pensée sur un objet. Tend vers une conclusion, tandis que « méditer » s'attarde et approfondit.
    6: En philosophie de l'esprit, tourner la pensée vers ses propres opérations ; Locke en fait, à côté de la sensation, la seconde source de nos idées.
    7: Courber en arrière, d'où renvoyer la lumière, puis, au XVIIᵉ siècle, revenir sur ses pensées ; l'optique a ainsi fourni son modèle à la conscience.
  childExample: Cette devinette est difficile, laisse-moi réfléchir.
  example: Prenez le temps de réfléchir à notre offre avant de signer.
  otherSenses:
    - { minLevel: 3, text: "Renvoyer la lumière, un son ou une image, comme le fait un miroir." }
  plainEtymology: Vient d'un mot latin qui veut dire « tourner en arrière ».
  etymology: Adaptation, d'après fléchir, du latin reflectere, « courber en arrière ».
  etymons: [{ dictId: latin, headword: reflectere, meaning: courber en arrière }]
  synonyms: [penser, méditer, songer]
  family: [réflexion, réfléchi, irréfléchi, réfléchissant]

- headword: refuser
  partOfSpeech: verb
  minLevel: 1
  emoji: 🙅
  levels:
    1: Dire non quand on te propose ou te demande quelque chose.
    2: Ne pas accepter, ou ne pas vouloir donner.
    3: Ne pas consentir à ce qui est offert, demandé ou imposé.
    4: Opposer un non délibéré, par lequel on affirme sa volonté face à autrui.
    5: Repousser une offre ou une demande ; se dit par image d'une chose qui résiste. Plus net que « décliner », il est moins brutal que « rejeter ».
    6: En analyse conversationnelle, répondre négativement à une offre ou à une requête, réaction dite non préférée, que l'on retarde et entoure d'ordinaire de justifications.
    7: Ce verbe du non-consentement semble né du croisement de « récuser » et de « réfuter » en latin parlé ; le Salon des refusés de 1863 fit de son participe un titre de gloire.
  childExample: Ce gâteau a l'air si bon que je ne peux pas en refuser une part.
  example: Vous êtes libre d'accepter ou de refuser cette offre.
  otherSenses:
    - { minLevel: 3, text: "Ne pas laisser entrer quelqu'un, ou ne pas admettre un candidat." }
  plainEtymology: Vient sans doute du mélange de deux mots latins qui veulent dire « repousser ».
  etymology: Origine discutée ; on suppose un croisement, en latin populaire, de recusare, « refuser », et de refutare, « repousser ».
  etymons: [{ dictId: latin, headword: recusare, meaning: refuser }, { dictId: latin, headword: refutare, meaning: repousser }]
  synonyms: [rejeter, repousser, décliner]
  family: [refus]

- headword: regard
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👀
  levels:
    1: Ce que font tes yeux quand ils se tournent vers quelqu'un.
    2: Action de tourner les yeux vers quelque chose ; expression des yeux.
    3: Mouvement et expression des yeux qui se portent sur un être ou un objet.
    4: Manière de poser les yeux, qui trahit un sentiment ou fait peser un jugement.
    5: Direction et expression des yeux ; au figuré, façon de considérer. C'est un acte, alors que la vue est une faculté.
    6: Dans la phénoménologie de Sartre, acte par lequel autrui me voit et me constitue en objet, comme le révèle l'expérience de la honte.
    7: L'action de porter les yeux fut d'abord attention et surveillance ; ce sens ancien demeure dans « droit de regard » et « au regard de ».
  childExample: D'un seul regard, les sourcils froncés, maman me fait taire.
  example: Honteux, il baissa les yeux pour ne pas croiser son regard.
  otherSenses:
    - { minLevel: 3, text: "Manière de considérer et de juger les choses." }
    - { minLevel: 4, text: "Ouverture qui permet d'inspecter une canalisation." }
  plainEtymology: Vient de « regarder », de la famille de « garder ».
  etymology: Tiré de regarder, formé sur garder, d'un verbe germanique signifiant « veiller ».
  synonyms: [coup d'œil, œillade]
  family: [regarder, garder, égard]

- headword: regarder
  partOfSpeech: verb
  minLevel: 1
  emoji: 👀
  levels:
    1: Tourner les yeux vers quelque chose pour bien le voir.
    2: Diriger ses yeux avec attention vers une personne ou une chose.
    3: Porter volontairement la vue sur quelqu'un ou quelque chose.
    4: Appliquer ses yeux à un objet, par curiosité, par plaisir ou pour le surveiller.
    5: Diriger la vue et, au figuré, considérer. Il est à « voir » ce qu'« écouter » est à « entendre », l'acte volontaire face à la perception.
    6: En sciences de la vision, amener l'image d'une cible sur la fovéa et l'y maintenir, par une alternance de saccades et de fixations.
    7: D'abord prendre garde, le verbe s'est fixé sur l'activité des yeux en évinçant l'ancien esgarder, dont reste « égard » ; « regarder à la dépense » conserve l'idée de vigilance.
  childExample: Je lève la tête pour regarder les étoiles.
  example: Il passe ses soirées à regarder la télévision.
  otherSenses:
    - { minLevel: 2, text: "Concerner quelqu'un, être son affaire." }
    - { minLevel: 4, text: "Être orienté vers, en parlant d'un bâtiment." }
  plainEtymology: Vient de « garder », qui voulait dire « surveiller ».
  etymology: De re- et garder, d'un verbe germanique signifiant « veiller, être sur ses gardes ».
  synonyms: [observer, contempler, examiner]
  family: [regard, regardant, garder]

- headword: règle
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📏
  levels:
    1: Ce qu'on doit faire ou ne pas faire, dans un jeu ou à l'école.
    2: Ce qu'il faut respecter pour bien jouer, bien écrire ou bien se conduire.
    3: Prescription qui indique la conduite à suivre dans un cas déterminé.
    4: Principe d'action fixé par l'autorité ou par l'usage, qui contraint mais rend possible la vie commune.
    5: Instrument pour tracer droit et, au figuré, formule qui guide la conduite. Plus précise que le principe, elle est moins solennelle que la loi.
    6: En philosophie du langage, norme de conduite que Searle dit régulative si elle encadre une activité préexistante, constitutive si elle la crée, comme aux échecs.
    7: Comme « norme », l'équerre, et « canon », la tige droite, le mot tire le précepte d'un outil d'artisan ; le monachisme en a fait le nom d'une forme de vie.
  childExample: Avant de commencer, explique-moi la règle du jeu.
  example: C'est l'exception qui confirme la règle.
  otherSenses:
    - { minLevel: 1, text: "Instrument long et droit qui sert à tracer des traits et à mesurer." }
    - { minLevel: 2, text: "Au pluriel, écoulement de sang qui a lieu environ chaque mois chez la femme, à partir de la puberté." }
  plainEtymology: Vient d'un mot latin qui désignait une baguette bien droite.
  etymology: Du latin regula, « barre droite », puis « principe », de regere, « diriger ».
  etymons: [{ dictId: latin, headword: regula, meaning: barre droite }, { dictId: latin, headword: regere, meaning: diriger }]
  synonyms: [loi, principe, norme]
  family: [régler, règlement, régulier]

- headword: régler
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Tourner les boutons d'un appareil pour qu'il marche comme il faut.
    2: Mettre un appareil au point pour qu'il fonctionne bien.
    3: Ajuster un mécanisme ou un dispositif pour obtenir l'effet voulu.
    4: Amener par petites corrections à l'état exact qui convient.
    5: Mettre au point et, par extension, mettre en ordre une affaire ou un compte. S'applique à un appareil intact, contrairement à « réparer ».
    6: En automatique, choisir les paramètres d'un dispositif pour que sa sortie suive la consigne, en arbitrant entre rapidité, précision et stabilité.
    7: D'abord tracer des lignes et soumettre à une règle, le verbe est passé à l'ajustement des horloges, puis à l'arrêt des comptes, d'où le sens de payer.
  childExample: Ta selle est trop basse, je vais en régler la hauteur.
  example: Ce thermostat permet de régler la température au degré près.
  otherSenses:
    - { minLevel: 2, text: "Trouver une solution définitive à un problème ou à une dispute." }
    - { minLevel: 2, text: "Payer ce que l'on doit." }
  plainEtymology: Vient du mot « règle ».
  etymology: Dérivé de règle, du latin regula, « barre droite, principe ».
  etymons: [{ dictId: latin, headword: regula, meaning: barre droite }]
  synonyms: [ajuster, mettre au point]
  family: [réglage, réglable, dérégler, règlement]

- headword: regretter
  partOfSpeech: verb
  minLevel: 2
  emoji: 😔
  levels:
    1: Être triste d'avoir fait une bêtise et se dire « je n'aurais pas dû ».
    2: Être mécontent d'avoir fait ou de ne pas avoir fait quelque chose.
    3: Éprouver de la peine à la pensée d'un acte passé ou d'un bien perdu.
    4: Souhaiter en vain que les choses aient été autres, avec amertume ou nostalgie.
    5: Souffrir d'un choix ou d'une perte ; par politesse, s'excuser. N'implique pas la conscience d'une faute, à la différence de « se repentir ».
    6: En théorie de la décision, constater qu'une option écartée aurait mieux valu ; ce sentiment contrefactuel, lorsqu'il est anticipé, infléchit le choix lui-même.
    7: Dans les chansons de geste, c'est se lamenter à voix haute sur un mort ; la plainte rituelle s'est intériorisée en chagrin du passé, puis en mécontentement de soi.
  childExample: Si tu ne viens pas à la fête, tu vas le regretter !
  example: Elle n'a jamais eu à regretter d'avoir changé de métier.
  otherSenses:
    - { minLevel: 2, text: "Être triste de ne plus avoir une personne ou une chose." }
    - { minLevel: 3, text: "Se dire désolé, pour s'excuser ou refuser poliment." }
  plainEtymology: Vient peut-être d'un mot des Vikings qui veut dire « pleurer ».
  etymology: Origine discutée ; peut-être formé avec re- sur l'ancien scandinave gráta, « pleurer ».
  synonyms: [déplorer, se repentir]
  childSynonyms: [s'en vouloir]
  family: [regret, regrettable]

- headword: rejoindre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Aller retrouver quelqu'un, comme tes amis qui sont déjà dans la cour.
    2: Aller là où se trouve une personne ou un groupe.
    3: Aller retrouver ou rattraper ceux dont on était séparé.
    4: Combler la distance qui sépare des autres, pour être de nouveau avec eux.
    5: Parvenir auprès de quelqu'un et, au figuré, s'accorder avec lui. N'implique pas la poursuite que suppose « rattraper ».
    6: Aller s'unir à ce dont on était séparé ; en hydrographie, atteindre un autre cours d'eau et y mêler ses eaux en un confluent, comme la Saône le fait avec le Rhône à Lyon.
    7: Le verbe signifiait d'abord réunir des parties séparées, tels les bords d'une plaie ; le sujet est ensuite devenu l'une des parties, qui va vers l'autre.
  childExample: Partez devant, je vais vous rejoindre au parc.
  example: Elle a quitté Paris pour rejoindre son mari à Montréal.
  otherSenses:
    - { minLevel: 2, text: "Arriver à un lieu ou y aboutir, en parlant aussi d'un chemin." }
    - { minLevel: 3, text: "Devenir membre d'un groupe, ou partager l'avis de quelqu'un." }
  plainEtymology: Est formé de « re- » et de « joindre », qui veut dire « mettre ensemble ».
  etymology: De re- et joindre, du latin iungere, « unir, atteler ».
  etymons: [{ dictId: latin, headword: iungere, meaning: unir }]
  synonyms: [retrouver, rattraper, rallier]
  family: [joindre, joint, jonction]

- headword: relation
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qui unit deux personnes, comme l'amitié entre toi et ton copain.
    2: Lien entre des personnes ou entre des choses.
    3: Lien de dépendance, d'influence ou d'échange entre des êtres, des groupes ou des faits.
    4: Lien qui se noue et s'entretient, sans que le mot en précise la nature ni la chaleur.
    5: Lien entre deux termes et, par métonymie, personne que l'on fréquente. Moins affective que l'attachement, elle est plus durable que le contact.
    6: En théorie des ensembles, lien défini par une partie d'un produit cartésien ; réflexive, symétrique et transitive, elle est dite d'équivalence.
    7: Action de rapporter en latin, d'où le récit ; la philosophie en a fait le nom de la catégorie aristotélicienne du relatif, bien avant son application aux liens sociaux.
  childExample: J'ai une très bonne relation avec ma sœur, on ne se dispute jamais.
  example: L'étude établit une relation de cause à effet entre ces deux phénomènes.
  otherSenses:
    - { minLevel: 3, text: "Personne que l'on connaît sans en être l'ami intime." }
    - { minLevel: 4, text: "Récit détaillé d'un voyage ou d'un événement." }
  plainEtymology: Vient d'un mot latin qui veut dire « action de rapporter ».
  etymology: Du latin relatio, « rapport, récit », nom d'action de referre, « rapporter ».
  etymons: [{ dictId: latin, headword: relatio, meaning: rapport }, { dictId: latin, headword: referre, meaning: rapporter }]
  synonyms: [lien, rapport, liaison]
  family: [relatif, relationnel, relater, corrélation]

- headword: remarquer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Voir tout à coup un détail, comme les nouvelles lunettes de la maîtresse.
    2: S'apercevoir de quelque chose.
    3: Avoir l'attention attirée par un fait, un détail ou une personne.
    4: Distinguer, sans l'avoir forcément cherché, ce qui tranche sur l'ordinaire.
    5: Relever par l'attention et, par extension, signaler en paroles. L'acte est instantané, alors qu'« observer » demande de la durée.
    6: En psychologie de l'attention, prendre conscience d'un stimulus ; la cécité d'inattention montre qu'un objet bien visible peut échapper à un sujet occupé ailleurs.
    7: Comme « noter », le verbe passe du signe que l'on appose à l'attention qui distingue ; Vaugelas a fait de son dérivé le titre d'un genre, les Remarques sur la langue.
  childExample: La tache est si petite que personne ne va la remarquer.
  example: Il est sorti discrètement, sans se faire remarquer.
  otherSenses:
    - { minLevel: 2, text: "« Faire remarquer » une chose, c'est la signaler à quelqu'un." }
  plainEtymology: Vient de « marquer », comme si on mettait une marque dans sa mémoire.
  etymology: De re- et marquer, d'origine germanique.
  synonyms: [apercevoir, constater, noter]
  family: [remarque, remarquable, marquer]

- headword: remercier
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Dire merci à quelqu'un.
    2: Dire à quelqu'un qu'on est content de ce qu'il a fait pour nous.
    3: Exprimer sa gratitude pour un don ou un service.
    4: Témoigner sa reconnaissance, par un élan sincère ou par simple politesse.
    5: Dire sa gratitude et, par euphémisme, refuser ou congédier. Se contente de paroles, là où « récompenser » donne quelque chose en retour.
    6: En pragmatique, accomplir l'acte expressif par lequel on reconnaît un bienfait, compensation symbolique qui rétablit l'équilibre entre les partenaires de l'échange.
    7: Rendre grâce, d'après « merci », passé du salaire latin à la faveur accordée ; la formule polie qui accompagnait un congé a fini par signifier le renvoi.
  childExample: J'écris à mamie pour la remercier de son cadeau.
  example: Je tiens à vous remercier de votre accueil.
  otherSenses:
    - { minLevel: 4, text: "Renvoyer un employé." }
  plainEtymology: Vient du mot « merci ».
  etymology: De re- et de l'ancien verbe mercier, dérivé de merci, du latin merces, « salaire », puis « faveur ».
  etymons: [{ dictId: latin, headword: merces, meaning: salaire }]
  synonyms: [dire merci, rendre grâce]
  family: [merci, remerciement]

- headword: remettre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Poser une chose là où tu l'avais prise.
    2: Placer de nouveau une chose où elle était.
    3: Replacer à l'endroit ou dans l'état antérieur.
    4: Rétablir ce qui avait été déplacé, ôté ou dérangé, comme si rien n'avait changé.
    5: Replacer et, selon la construction, confier ou différer. Pour un objet donné en main propre, il n'implique pas la restitution, contrairement à « rendre ».
    6: En droit, replacer les parties dans leur état antérieur, livrer une chose à son destinataire ou, s'agissant d'une dette ou d'une peine, en faire grâce.
    7: Le verbe superpose un composé français, mettre de nouveau, à l'héritage de remittere, relâcher et pardonner, qui explique « rémission » et la remise d'une dette.
  childExample: N'oublie pas de remettre le bouchon sur ton feutre.
  example: Veuillez remettre chaque dossier là où vous l'avez pris.
  otherSenses:
    - { minLevel: 2, text: "Donner une chose à la personne qui doit la recevoir." }
    - { minLevel: 2, text: "Repousser à plus tard." }
    - { minLevel: 2, text: "« Se remettre », c'est aller mieux après une maladie ou une émotion." }
    - { minLevel: 2, text: "« Se remettre à », c'est recommencer une activité." }
  plainEtymology: Vient d'un mot latin qui veut dire « renvoyer ».
  etymology: Du latin remittere, « renvoyer, relâcher », compris ensuite comme un composé de mettre.
  etymons: [{ dictId: latin, headword: remittere, meaning: renvoyer }]
  synonyms: [replacer, reposer, rétablir]
  family: [mettre, remise, rémission]

- headword: remonter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Retourner en haut après être descendu, comme au toboggan.
    2: Aller de nouveau vers le haut.
    3: Regagner un lieu ou un niveau plus élevé après une descente.
    4: Reprendre de la hauteur, souvent avec effort, contre la pente ou le courant.
    5: Aller de nouveau vers le haut ou vers l'amont et, au figuré, vers l'origine. Présuppose une descente ou un flux contraire, ce que « s'élever » ne fait pas.
    6: En navigation, progresser à l'encontre d'un flux, soit vers la source d'un fleuve, soit vers le lit du vent en tirant des bords.
    7: Monter de nouveau ; le temps étant conçu comme un fleuve, le verbe dit le retour aux origines, et les poids des horloges expliquent qu'on l'applique aux ressorts.
  childExample: Le plongeur doit remonter à la surface pour respirer.
  example: Les saumons vont remonter la rivière jusqu'à leur lieu de naissance.
  otherSenses:
    - { minLevel: 2, text: "Tendre le ressort d'une montre ou d'un jouet." }
    - { minLevel: 2, text: "Assembler de nouveau ce qui était démonté." }
    - { minLevel: 2, text: "Redonner des forces ou du courage." }
    - { minLevel: 3, text: "« Remonter à », c'est dater d'une certaine époque." }
  plainEtymology: Est formé de « re- » et de « monter », de la famille de « mont ».
  etymology: De re- et monter, issu d'un dérivé populaire du latin mons, « montagne ».
  etymons: [{ dictId: latin, headword: mons, meaning: montagne }]
  synonyms: [regrimper, s'élever]
  family: [monter, remontée, remontant, remonte-pente]

- headword: remplacer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre une chose à la place d'une autre, comme une pile neuve dans un jouet.
    2: Changer une chose pour une autre, ou prendre la place de quelqu'un.
    3: Substituer à une personne ou à une chose une autre qui remplit la même fonction.
    4: Combler un manque par un équivalent, ce qui suppose que l'absent n'était pas unique.
    5: Mettre ou venir à la place de. Prend pour objet l'élément qui s'en va, alors que « substituer » prend celui qui arrive.
    6: En linguistique structurale, mettre une unité à la place d'une autre dans un même contexte ; cette épreuve, la commutation, dégage phonèmes et classes de mots.
    7: Bâti sur l'ancien emplacer, dont reste « emplacement », ce verbe de la substitution pense la fonction comme un lieu, à la manière de « lieutenant » et de « tenir lieu ».
  childExample: L'ampoule est grillée, il faut la remplacer par une neuve.
  example: Dans cette recette, on peut remplacer le beurre par de l'huile.
  otherSenses:
    - { minLevel: 1, text: "Faire le travail de quelqu'un pendant son absence." }
  plainEtymology: Vient d'un ancien verbe qui veut dire « mettre en place ».
  etymology: De re- et de l'ancien verbe emplacer, dérivé de place, du latin platea.
  etymons: [{ dictId: latin, headword: platea, meaning: rue large }]
  synonyms: [changer, suppléer, relayer]
  family: [remplaçant, remplacement, irremplaçable, place]

- headword: remplir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre de l'eau ou du sable dans un seau, jusqu'en haut.
    2: Rendre plein un récipient ou un lieu.
    3: Garnir ou occuper entièrement un espace vide.
    4: Ne laisser aucun vide dans un contenant, une durée ou un cœur.
    5: Rendre plein et, au figuré, satisfaire à une obligation. Part d'une capacité à occuper, tandis que « combler » part d'un creux ou d'un manque.
    6: Donner un contenu à ce qui était vide ; chez Husserl, fournir à une visée l'intuition qui lui correspond, comme la perception vient confirmer une simple attente.
    7: D'abord emplir de nouveau, le composé a perdu sa valeur itérative et relégué le verbe simple dans la langue littéraire, comme « ralentir » l'a fait d'« alentir ».
  childExample: Je vais remplir mon seau de sable jusqu'au bord.
  example: Il faut deux jours pour remplir d'eau cette piscine.
  otherSenses:
    - { minLevel: 2, text: "Compléter un document en écrivant dans les cases." }
    - { minLevel: 3, text: "Accomplir une mission ou satisfaire à une condition." }
  plainEtymology: Vient du verbe « emplir », qui veut dire « rendre plein ».
  etymology: De re- et emplir, qui remonte au latin implere, « rendre plein ».
  etymons: [{ dictId: latin, headword: implere, meaning: rendre plein }]
  synonyms: [emplir, combler, garnir]
  family: [emplir, remplissage, désemplir]

- headword: rencontrer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🤝
  levels:
    1: Se trouver tout à coup devant quelqu'un, comme un copain au marché.
    2: Se trouver au même endroit qu'une personne, par hasard ou exprès.
    3: Se trouver en présence de quelqu'un ; faire sa connaissance.
    4: Croiser le chemin d'une personne, événement souvent fortuit qui peut marquer une vie.
    5: Trouver sur sa route un être ou, au figuré, un obstacle. Suppose un contact, alors que l'on peut « croiser » quelqu'un sans s'arrêter.
    6: Trouver sur son chemin ; en géométrie, avoir au moins un point commun avec une autre figure, comme deux droites non parallèles d'un même plan.
    7: Venir face à quelqu'un, souvent les armes à la main dans l'ancienne langue ; l'hostilité de « contre » s'est effacée, sauf dans le vocabulaire sportif.
  childExample: Dans la forêt, le Petit Chaperon rouge va rencontrer le loup.
  example: On m'a tant parlé de vous que je suis ravi de vous rencontrer enfin.
  otherSenses:
    - { minLevel: 2, text: "Jouer un match contre un adversaire." }
    - { minLevel: 3, text: "Se heurter à un obstacle ou à une difficulté." }
  plainEtymology: Vient d'un ancien verbe qui veut dire « venir en face ».
  etymology: De re- et de l'ancien français encontrer, « trouver sur son chemin », qui remonte au latin contra, « en face ».
  etymons: [{ dictId: latin, headword: contra, meaning: en face }]
  synonyms: [croiser, tomber sur]
  family: [rencontre, contre, malencontreux]

- headword: rendez-vous
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📅
  levels:
    1: Moment choisi à l'avance pour aller voir quelqu'un, comme le dentiste.
    2: Rencontre prévue à une heure et à un endroit précis.
    3: Rencontre dont plusieurs personnes ont fixé ensemble la date et le lieu.
    4: Entrevue convenue, professionnelle ou amoureuse, qui engage chacun à être présent.
    5: Rencontre concertée et, par métonymie, lieu où l'on se retrouve. Met l'accent sur l'accord préalable, quand « entrevue » désigne l'échange lui-même.
    6: En astronautique, rencontre programmée de deux engins, qui exige de faire coïncider leurs orbites et d'annuler leur vitesse relative avant l'amarrage.
    7: Cet impératif figé en nom a désigné le point de ralliement des troupes et des chasseurs ; l'allemand l'a emprunté en privilégiant la rencontre galante.
  childExample: J'ai rendez-vous chez le dentiste mercredi à dix heures.
  example: Ce médecin ne reçoit que sur rendez-vous.
  otherSenses:
    - { minLevel: 3, text: "Lieu où des personnes ont l'habitude de se retrouver." }
  plainEtymology: Vient de l'ordre « rendez-vous à tel endroit », c'est-à-dire « allez-y ».
  etymology: Impératif de se rendre, « aller », pris comme nom ; rendre remonte au latin reddere.
  etymons: [{ dictId: latin, headword: reddere, meaning: rendre }]
  synonyms: [rencontre, entrevue]
  family: [rendre]
