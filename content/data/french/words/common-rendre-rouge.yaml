- headword: rendre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Redonner à quelqu'un ce qu'il t'a prêté.
    2: Redonner une chose à la personne à qui elle appartient.
    3: Remettre à quelqu'un ce qu'on a reçu de lui, ou son équivalent.
    4: Donner en retour ce qui est dû, qu'il s'agisse d'un objet, d'un bienfait ou d'un coup.
    5: Restituer et, au figuré, reproduire fidèlement par l'art ou la traduction. Admet un équivalent, alors que « restituer » vise la chose même, souvent détenue à tort.
    6: Dans la théorie du don, répondre à un présent par un contre-don ; Bourdieu souligne que celui-ci doit être différé et différent pour ne pas valoir refus.
    7: Le latin reddere, donner en retour, a pris la nasale de son contraire « prendre » ; il servait déjà, avec un attribut, à dire « faire devenir ».
  childExample: Je te prête mon livre, mais il faudra me le rendre.
  example: La caissière a oublié de me rendre la monnaie.
  otherSenses:
    - { minLevel: 1, text: "Faire devenir, par exemple heureux ou malade." }
    - { minLevel: 2, text: "« Se rendre » quelque part, c'est y aller." }
    - { minLevel: 2, text: "« Se rendre », c'est cesser le combat et s'avouer vaincu." }
    - { minLevel: 2, text: "« Se rendre compte », c'est s'apercevoir de quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « donner en retour ».
  etymology: Du latin reddere, « donner en retour », altéré sous l'influence de prendere, « prendre ».
  etymons: [{ dictId: latin, headword: reddere, meaning: donner en retour }]
  synonyms: [redonner, restituer, rembourser]
  family: [rendement, rendu, reddition]

- headword: rentrer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Revenir à la maison, par exemple après l'école.
    2: Revenir chez soi ou dans un lieu d'où l'on est sorti.
    3: Entrer de nouveau quelque part, en particulier à son domicile.
    4: Regagner le lieu que l'on tient pour sien, au terme d'une sortie ou d'un exil.
    5: Revenir dedans et, au figuré, retrouver un état, ses droits ou ses frais. Suppose un point d'attache, que « retourner » n'exige pas.
    6: Revenir dans le lieu d'où l'on est sorti ; en astronautique, pénétrer de nouveau dans l'atmosphère, phase où la compression de l'air échauffe violemment le véhicule.
    7: Entrer de nouveau ; par usure du préfixe, le verbe concurrence depuis longtemps le simple « entrer », malgré les grammairiens, surtout quand il y a effort ou choc.
  childExample: La nuit tombe, il est l'heure de rentrer à la maison.
  example: Après vingt ans d'exil, il a enfin pu rentrer chez lui.
  otherSenses:
    - { minLevel: 1, text: "Mettre quelque chose à l'intérieur, à l'abri." }
    - { minLevel: 2, text: "Reprendre l'école ou le travail après les vacances." }
    - { minLevel: 2, text: "« Rentrer dans » un obstacle, c'est le heurter violemment." }
  plainEtymology: Est formé de « re- », qui marque le retour, et de « entrer ».
  etymology: De re- et entrer, du latin intrare, « pénétrer dans ».
  etymons: [{ dictId: latin, headword: intrare, meaning: entrer }]
  synonyms: [revenir, retourner, regagner]
  family: [rentrée, entrer, entrée]

- headword: renvoyer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Lancer la balle à celui qui vient de te la lancer.
    2: Faire repartir une chose ou une personne là d'où elle vient.
    3: Faire retourner quelqu'un ou quelque chose à son point de départ.
    4: Faire repartir ce que l'on ne veut ou ne doit pas garder.
    5: Envoyer en retour et, par extension, chasser ou adresser ailleurs. Pour un salarié, il évoque la sanction, alors que « licencier » est le terme juridique neutre.
    6: Faire repartir vers son origine ou vers un autre destinataire ; en procédure, adresser une affaire à une autre juridiction, notamment après cassation, ou en reporter l'examen à une audience ultérieure.
    7: Remettre sur la voie, selon l'étymologie ; du lecteur adressé à un autre passage, le verbe est passé au signe, dont il exprime le rapport à ce qu'il désigne.
  childExample: Au tennis, il faut renvoyer la balle à son adversaire.
  example: L'adresse étant fausse, la poste va renvoyer le colis à l'expéditeur.
  otherSenses:
    - { minLevel: 2, text: "Obliger quelqu'un à quitter son école ou son travail." }
    - { minLevel: 3, text: "Réfléchir la lumière ou le son." }
    - { minLevel: 3, text: "Remettre à une date ultérieure." }
    - { minLevel: 3, text: "Inviter le lecteur à consulter un autre passage." }
  plainEtymology: Est formé de « re- », qui marque le retour, et de « envoyer ».
  etymology: De re- et envoyer, qui remonte au latin via, « route ».
  etymons: [{ dictId: latin, headword: via, meaning: route }]
  synonyms: [retourner, réexpédier, relancer]
  family: [renvoi, envoyer, envoi]

- headword: réparer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🔧
  levels:
    1: Arranger un objet cassé pour qu'il marche de nouveau.
    2: Remettre en bon état ce qui est abîmé ou en panne.
    3: Rétablir le fonctionnement ou la solidité d'une chose endommagée.
    4: Remédier à un dégât pour prolonger l'usage d'une chose, sans forcément en effacer la trace.
    5: Remettre en état et, au figuré, compenser une faute. Vise la fonction, tandis que « restaurer » cherche à retrouver l'aspect d'origine.
    6: En responsabilité civile, replacer autant que possible la victime dans la situation qui aurait été la sienne sans le dommage, en nature ou par une indemnité.
    7: En latin, se procurer de nouveau, d'où rétablir ; la langue classique l'appliquait volontiers aux forces et à l'honneur, et le sommeil en est resté « réparateur ».
  childExample: Mon vélo est cassé, papi va le réparer.
  example: Le plombier viendra demain réparer le chauffe-eau en panne.
  otherSenses:
    - { minLevel: 2, text: "Corriger une erreur ou compenser le tort que l'on a causé." }
  plainEtymology: Vient d'un mot latin qui veut dire « préparer de nouveau ».
  etymology: Du latin reparare, « rétablir », composé de parare, « préparer, procurer ».
  etymons: [{ dictId: latin, headword: reparare, meaning: rétablir }]
  synonyms: [arranger, dépanner, raccommoder]
  family: [réparation, réparateur, irréparable]

- headword: repartir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Se remettre en route, comme le bus après un arrêt.
    2: S'en aller de nouveau, ou retourner d'où l'on vient.
    3: Reprendre sa route après une halte ou un séjour.
    4: Se remettre en mouvement, souvent avec un élan retrouvé après un arrêt ou un échec.
    5: Partir de nouveau et, au figuré, reprendre vigueur, comme un feu ou une plante. Regarde le lieu quitté, alors que « retourner » regarde la destination.
    6: Se remettre en marche ; en analyse de la conjoncture, recommencer à progresser après un creux ou un palier, en parlant de la production, de l'emploi ou des prix.
    7: Le verbe du nouveau départ repose sur « partir », jadis « partager » ; de ce sens ancien relèvent « répartir » et, par l'idée de rendre sa part, « repartie ».
  childExample: Le train s'arrête deux minutes en gare avant de repartir.
  example: À peine arrivé, il parlait déjà de repartir.
  otherSenses:
    - { minLevel: 2, text: "Se remettre à fonctionner ou à progresser." }
    - { minLevel: 5, register: formal, text: "Répliquer avec vivacité." }
  plainEtymology: Est formé de « re- », qui veut dire « encore », et de « partir ».
  etymology: De re- et partir, du latin partiri, « partager », d'où « se séparer ».
  etymons: [{ dictId: latin, headword: partiri, meaning: partager }]
  synonyms: [redémarrer, s'en retourner]
  family: [partir, départ, repartie]

- headword: repas
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍽️
  levels:
    1: Ce que tu manges à table le matin, le midi ou le soir.
    2: Nourriture que l'on prend à certaines heures de la journée.
    3: Ensemble d'aliments et de boissons consommés en une fois, à heure régulière.
    4: Moment consacré à se nourrir, qui rythme la journée et rassemble des convives.
    5: Nourriture prise en une fois et, par métonymie, la réunion qu'elle occasionne. Terme générique, il ne dit ni l'abondance du festin ni l'apparat du banquet.
    6: En sociologie de l'alimentation, prise de nourriture réglée par un horaire, un ordre des plats et des normes de commensalité, par opposition au grignotage.
    7: Parent de « pâture » et de « repaître », le mot désignait la nourriture avant de nommer sa prise réglée ; sa forme gastronomique française est inscrite à l'Unesco depuis 2010.
  childExample: Le petit déjeuner est le premier repas de la journée.
  example: Le repas comprend une entrée, un plat et un dessert.
  plainEtymology: Vient d'un vieux mot qui veut dire « nourriture », cousin de « pâture ».
  etymology: Formé d'après repaître sur l'ancien français past, du latin pastus, « nourriture, pâture ».
  etymons: [{ dictId: latin, headword: pastus, meaning: nourriture }]
  family: [repaître, repu, plateau-repas]

- headword: répéter
  partOfSpeech: verb
  minLevel: 1
  emoji: 🦜
  levels:
    1: Dire encore une fois la même chose, comme un perroquet.
    2: Dire ou faire de nouveau.
    3: Redire ce qui a été dit, ou reproduire une action.
    4: Redire ou refaire à l'identique, pour insister ou pour apprendre, au risque de lasser.
    5: Reproduire une parole ou un acte ; se dit aussi d'un motif qui revient. Neutre, il n'a ni la solennité de « réitérer » ni le blâme de « rabâcher ».
    6: En méthode expérimentale, refaire une mesure dans des conditions identiques afin d'en estimer la dispersion ; la reproduire suppose un autre opérateur ou un autre laboratoire.
    7: Avant de signifier redire, repetere voulait dire aller rechercher et réclamer, sens que les juristes conservent lorsqu'ils parlent de répéter une somme indûment versée.
  childExample: Je n'ai pas entendu, peux-tu répéter ta phrase ?
  example: Au risque de me répéter, je vous le dis une troisième fois.
  otherSenses:
    - { minLevel: 1, text: "S'entraîner avant un spectacle ou un concert." }
    - { minLevel: 1, text: "Aller dire à d'autres un secret." }
  plainEtymology: Vient d'un mot latin qui veut dire « redemander, recommencer ».
  etymology: Du latin repetere, « redemander, reprendre », composé de petere, « chercher à atteindre ».
  etymons: [{ dictId: latin, headword: repetere, meaning: redemander }]
  synonyms: [redire, recommencer, réitérer]
  family: [répétition, répétitif, répétiteur]

- headword: répondre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Dire quelque chose à celui qui t'a posé une question.
    2: Parler ou écrire à quelqu'un qui s'est adressé à nous.
    3: Faire connaître sa pensée à la suite d'une question, d'un appel ou d'un message.
    4: Prendre à son tour la parole, pour satisfaire une demande ou pour se défendre.
    5: Dire en retour et, en parlant des choses, réagir ou correspondre. N'a pas la vivacité polémique de « répliquer » ou de « rétorquer ».
    6: En physiologie, réagir à une stimulation ; un neurone le fait selon la loi du tout ou rien, dès que son seuil d'excitation est franchi.
    7: Parler en retour fut d'abord s'engager en retour, dans la langue rituelle des Romains ; cette idée de garantie survit dans « répondre de » et dans « responsable ».
  childExample: Qui peut répondre à ma question ?
  example: Je n'ai pas encore trouvé le temps de répondre à votre lettre.
  otherSenses:
    - { minLevel: 3, text: "Correspondre à un besoin, à une attente ou à une description." }
    - { minLevel: 3, text: "Réagir à une commande, en parlant d'un mécanisme." }
    - { minLevel: 4, text: "« Répondre de », c'est se porter garant de quelqu'un ou assumer un acte." }
  plainEtymology: Vient d'un mot latin qui voulait d'abord dire « promettre à son tour ».
  etymology: Du latin respondere, composé de spondere, « promettre solennellement ».
  etymons: [{ dictId: latin, headword: respondere, meaning: répondre }, { dictId: latin, headword: spondere, meaning: promettre solennellement }]
  synonyms: [répliquer, rétorquer, riposter]
  family: [réponse, répondeur, correspondre]

- headword: réponse
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce que tu dis quand on t'a posé une question.
    2: Ce que l'on dit ou écrit après une question ou un message.
    3: Parole ou écrit adressé en retour à une demande ; solution d'un problème.
    4: Ce qui vient combler l'attente ouverte par une question, fût-ce un geste ou un silence.
    5: Propos tenu en retour et, par extension, mesure adaptée à une situation. Elle peut être fausse ou évasive, alors que la solution fait disparaître la difficulté.
    6: En psychologie béhavioriste, réaction observable d'un organisme à un stimulus, que le conditionnement permet d'installer, de renforcer ou d'éteindre.
    7: Le latin responsum nommait la parole rendue par l'oracle ou le jurisconsulte ; le féminin français a pris le sens général, laissant le masculin « répons » au chant liturgique.
  childExample: Deux et deux font quatre, bravo, c'est la bonne réponse !
  example: Ma lettre est restée sans réponse.
  otherSenses:
    - { minLevel: 3, text: "Réaction d'un organisme ou d'un appareil à ce qui agit sur lui." }
  plainEtymology: Vient d'un mot latin de la famille de « répondre ».
  etymology: Féminin de l'ancien français respons, du latin responsum, « réponse ».
  etymons: [{ dictId: latin, headword: responsum, meaning: réponse }]
  synonyms: [réplique, solution, repartie]
  family: [répondre, répondeur, responsable]

- headword: reposer
  partOfSpeech: verb
  minLevel: 1
  emoji: 😌
  levels:
    1: Enlever la fatigue, comme le fait une bonne sieste.
    2: Faire disparaître la fatigue ; avec « se », s'arrêter pour reprendre des forces.
    3: Délasser le corps ou l'esprit par l'arrêt de l'effort.
    4: Procurer une détente réparatrice, par l'inaction ou par un simple changement d'activité.
    5: Délasser et, sans complément, demeurer immobile, jusque dans la mort. Répond à la fatigue, alors que « détendre » répond à la tension.
    6: Rendre des forces par l'inaction ; en agronomie, laisser une terre sans récolte pour rétablir sa fertilité, image trompeuse puisque la jachère ancienne était labourée plusieurs fois.
    7: Deux verbes se confondent sous cette forme, l'héritier de repausare, qui garde le sens latin de l'arrêt délassant, et un composé plus récent signifiant « poser de nouveau ».
  childExample: Tu es fatigué, va te reposer un peu sur le canapé.
  example: Épuisée, elle est partie se reposer quelques jours à la campagne.
  otherSenses:
    - { minLevel: 1, text: "Remettre à sa place un objet que l'on avait soulevé." }
    - { minLevel: 2, text: "Poser une question une nouvelle fois." }
    - { minLevel: 3, text: "« Reposer sur », c'est avoir pour appui ou pour fondement." }
    - { minLevel: 3, text: "Être enterré quelque part." }
  plainEtymology: Vient d'un mot latin de la famille de « pause ».
  etymology: Du bas latin repausare, « calmer, délasser », composé de pausare, « cesser ».
  etymons: [{ dictId: latin, headword: repausare, meaning: délasser }, { dictId: latin, headword: pausare, meaning: cesser }]
  synonyms: [délasser, détendre]
  family: [repos, reposant, poser]

- headword: reprendre
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Prendre encore une fois, comme une deuxième part de gâteau.
    2: Prendre de nouveau ce que l'on avait laissé, donné ou déjà goûté.
    3: Saisir de nouveau une chose, ou se remettre à une activité interrompue.
    4: Renouer avec ce qu'on avait lâché, pour le continuer ou s'en rendre de nouveau maître.
    5: Ressaisir et, au figuré, continuer, emprunter ou corriger. Présuppose une interruption, que « poursuivre » et « continuer » n'impliquent pas.
    6: En grammaire de texte, désigner de nouveau un élément déjà mentionné, au moyen d'un pronom ou d'un groupe nominal, selon le mécanisme de l'anaphore.
    7: Le latin reprehendere, retenir en saisissant, signifiait aussi blâmer ; à côté de « prendre de nouveau », cette valeur demeure dans « répréhensible » et « repris de justice ».
  childExample: Tu as fini ta purée, veux-tu en reprendre un peu ?
  example: Arrivé au sommet, il s'assit pour reprendre haleine.
  otherSenses:
    - { minLevel: 1, text: "Recommencer après un arrêt." }
    - { minLevel: 2, text: "Corriger quelqu'un qui fait une erreur." }
    - { minLevel: 3, text: "Racheter une entreprise ou en assurer la suite." }
  plainEtymology: Vient d'un mot latin qui veut dire « rattraper ».
  etymology: Du latin reprehendere, « retenir, blâmer », composé de prehendere, « saisir ».
  etymons: [{ dictId: latin, headword: reprehendere, meaning: retenir }]
  synonyms: [récupérer, ressaisir]
  family: [reprise, repreneur, prendre]

- headword: représenter
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Montrer quelque chose par un dessin, comme un rond jaune pour le soleil.
    2: Faire voir une chose au moyen d'une image ou d'un signe.
    3: Rendre présent à la vue ou à l'esprit par une image, un symbole ou une description.
    4: Donner d'une chose absente une figure, qui est toujours une interprétation.
    5: Figurer et, par extension, tenir lieu de quelqu'un. N'exige pas la ressemblance, au contraire d'« imiter », car une convention peut suffire.
    6: En droit, tenir la place d'une personne en agissant en son nom et pour son compte, de sorte que l'acte accompli l'engage directement.
    7: Rendre présent ce qui ne l'est pas ; le verbe relie l'image, la scène et le mandat, et Hobbes emprunte à l'acteur son modèle du souverain agissant pour tous.
  childExample: Je dessine un rond jaune pour représenter le soleil.
  example: On a coutume de représenter la Justice les yeux bandés.
  otherSenses:
    - { minLevel: 2, text: "Parler ou agir au nom d'une personne, d'un groupe ou d'un pays." }
    - { minLevel: 3, text: "Constituer, équivaloir à." }
    - { minLevel: 3, text: "Jouer une pièce de théâtre." }
    - { minLevel: 3, text: "« Se représenter » une chose, c'est l'imaginer." }
  plainEtymology: Vient d'un mot latin qui veut dire « mettre sous les yeux ».
  etymology: Du latin repraesentare, « rendre présent », formé sur praesens, « présent ».
  etymons: [{ dictId: latin, headword: repraesentare, meaning: rendre présent }]
  synonyms: [figurer, symboliser, dépeindre]
  childSynonyms: [montrer, dessiner]
  family: [représentation, représentant, représentatif]

- headword: résoudre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Trouver la réponse d'une devinette ou d'un problème.
    2: Trouver la solution d'une difficulté.
    3: Découvrir par le raisonnement la solution d'un problème ; mettre fin à un conflit.
    4: Venir à bout d'une difficulté en la comprenant, au lieu de la contourner.
    5: Dénouer un problème et, par extension, arrêter une décision. Fait disparaître la difficulté, tandis que « trancher » y met fin par autorité.
    6: En algèbre, déterminer, dans un ensemble donné, toutes les valeurs des inconnues qui vérifient une équation, ou établir qu'il n'en existe aucune.
    7: Délier, décomposer, comme le grec de l'« analyse » ; du corps réduit à ses éléments, le verbe est passé à la question élucidée, puis au doute levé par la décision.
  childExample: Le détective a réussi à résoudre l'énigme.
  example: Le discriminant permet de résoudre une équation du second degré.
  otherSenses:
    - { minLevel: 3, text: "« Se résoudre à », c'est finir par accepter de faire quelque chose." }
    - { minLevel: 4, text: "Décider fermement de faire quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « défaire un nœud ».
  etymology: Du latin resolvere, « dénouer, décomposer », composé de solvere, « délier ».
  etymons: [{ dictId: latin, headword: resolvere, meaning: dénouer }, { dictId: latin, headword: solvere, meaning: délier }]
  synonyms: [élucider, régler, dénouer]
  family: [résolution, résolu, irrésolu, solution]

- headword: respect
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce que tu montres aux autres quand tu es poli et que tu les écoutes.
    2: Sentiment qui pousse à bien traiter quelqu'un parce qu'il compte.
    3: Considération que l'on témoigne à une personne en raison de sa valeur ou de sa dignité.
    4: Égard mêlé de retenue, qui interdit de porter atteinte à un être ou à une chose.
    5: Considération pour autrui et, par extension, observation d'une règle. Il peut être dû à tous, alors que l'estime se mérite.
    6: Dans l'éthique de Kant, sentiment que la loi morale produit en nous par la seule raison, et qui s'adresse aux personnes, jamais aux choses.
    7: Du regard en arrière, le latin a tiré l'égard ; longtemps déférence de l'inférieur envers le supérieur, la notion est devenue une exigence réciproque entre égaux.
  childExample: Tirer la langue à quelqu'un, c'est lui manquer de respect.
  example: Avec tout le respect que je vous dois, vous faites erreur.
  otherSenses:
    - { minLevel: 2, text: "Fait d'obéir à une règle ou de tenir un engagement." }
  plainEtymology: Vient d'un mot latin qui veut dire « se retourner pour regarder ».
  etymology: Du latin respectus, « regard en arrière, égard », de respicere, « se retourner pour regarder ».
  etymons: [{ dictId: latin, headword: respectus, meaning: égard }, { dictId: latin, headword: respicere, meaning: regarder en arrière }]
  synonyms: [considération, estime, déférence]
  childSynonyms: [politesse]
  family: [respecter, respectueux, respectable, irrespect]

- headword: respecter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Être poli avec quelqu'un, l'écouter et ne pas se moquer de lui.
    2: Traiter une personne avec politesse et attention.
    3: Traiter avec égard ; ne pas porter atteinte à quelqu'un ou à quelque chose.
    4: Reconnaître à autrui une valeur qui impose des limites à notre conduite, même sans l'approuver.
    5: Avoir des égards pour un être et, par extension, observer une règle. Accorde une valeur à son objet, alors que « tolérer » se borne à le supporter.
    6: S'abstenir de porter atteinte à une personne et à ses droits ; c'est, en droit international, la première obligation de l'État, avant celles de protéger et de mettre en œuvre.
    7: Doublet savant de l'ancien respitier, épargner, dont la famille a laissé « répit », le verbe unit la déférence envers les personnes à l'abstention qui laisse les choses intactes.
  childExample: Ne te moque pas de tes camarades, tu dois les respecter.
  example: Sans jamais élever la voix, elle sait se faire respecter.
  otherSenses:
    - { minLevel: 1, text: "Obéir à une règle." }
    - { minLevel: 2, text: "Ne pas abîmer ou ne pas troubler quelque chose." }
  plainEtymology: Vient du mot « respect ».
  etymology: Dérivé de respect, du latin respectus, « égard ».
  etymons: [{ dictId: latin, headword: respectus, meaning: égard }]
  synonyms: [honorer, estimer, considérer]
  family: [respect, respectable, respectueux]

- headword: respirer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🫁
  levels:
    1: Faire entrer de l'air par le nez ou la bouche, puis le faire sortir.
    2: Remplir ses poumons d'air, puis les vider.
    3: Absorber de l'oxygène et rejeter du dioxyde de carbone, en parlant d'un être vivant.
    4: Prendre et rendre l'air, mouvement continuel qui est le signe même de la vie.
    5: Inspirer et expirer ; au figuré, connaître un répit ou manifester une qualité. Désigne le cycle entier, dont « inhaler » et « souffler » ne nomment qu'une moitié.
    6: En biologie cellulaire, tirer de l'énergie de l'oxydation de nutriments, l'oxygène servant d'accepteur final d'électrons dans les mitochondries ; la ventilation ne fait que l'y acheminer.
    7: Le verbe du souffle, parent d'« esprit », a aussi signifié désirer ardemment ; Lavoisier en a renouvelé la notion en y reconnaissant une combustion lente.
  childExample: J'ai le nez bouché, je dois respirer par la bouche.
  example: En haute altitude, l'air raréfié fait qu'on a du mal à respirer.
  otherSenses:
    - { minLevel: 2, text: "Avoir un moment de calme, ou se sentir soulagé." }
    - { minLevel: 3, text: "Donner une forte impression de santé, de joie ou de calme." }
  plainEtymology: Vient d'un mot latin qui veut dire « reprendre son souffle ».
  etymology: Du latin respirare, « reprendre haleine », composé de spirare, « souffler ».
  etymons: [{ dictId: latin, headword: respirare, meaning: reprendre haleine }, { dictId: latin, headword: spirare, meaning: souffler }]
  synonyms: [inspirer, inhaler]
  family: [respiration, respiratoire, irrespirable]

- headword: responsabilité
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Tâche pour laquelle on compte sur toi, comme nourrir le chat.
    2: Devoir de s'occuper de quelque chose et d'accepter les suites de ses actes.
    3: Obligation de répondre de ses actes ou de ce dont on a la charge.
    4: Charge qui accompagne la liberté ou le pouvoir, ressentie comme un honneur ou comme un poids.
    5: Obligation de rendre des comptes et, au pluriel, fonctions de décision. Elle peut exister sans faute, à la différence de la culpabilité.
    6: En droit, obligation de réparer un dommage, en matière civile, ou de subir une peine, en matière pénale ; la première exige fait générateur, préjudice et lien causal.
    7: Répandu à la fin du XVIIIᵉ siècle à propos des ministres, le nom du devoir de répondre regardait le passé ; Hans Jonas l'a tourné vers les générations futures.
  childExample: Cette semaine, j'ai la responsabilité de nourrir le lapin de la classe.
  example: La direction décline toute responsabilité en cas de vol.
  otherSenses:
    - { minLevel: 3, text: "Fonction qui donne le pouvoir de décider." }
    - { minLevel: 3, text: "Fait d'être la cause d'un dommage." }
  plainEtymology: Vient de « responsable », de la famille de « répondre ».
  etymology: Dérivé de responsable, qui remonte au latin respondere, « répondre, se porter garant ».
  etymons: [{ dictId: latin, headword: respondere, meaning: répondre }]
  synonyms: [charge, devoir, obligation]
  family: [responsable, responsabiliser, irresponsabilité]

- headword: responsable
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui doit veiller sur quelqu'un ou quelque chose, comme les parents sur leurs enfants.
    2: Qui est chargé de quelque chose et doit s'expliquer si cela tourne mal.
    3: Qui doit répondre de ses actes ou des personnes dont il a la charge.
    4: Tenu de rendre des comptes ; par éloge, qui mesure la portée de ses actes.
    5: Qui répond d'un acte et, par extension, qui en est la cause, même s'il s'agit d'une chose. On peut l'être sans être coupable.
    6: En droit constitutionnel, se dit d'un gouvernement qui doit rendre compte au Parlement et que celui-ci peut renverser, trait distinctif du régime parlementaire.
    7: Terme juridique médiéval pour celui qui répond d'une obligation, l'adjectif doit à l'anglais son emploi politique, puis le sens de « réfléchi », prolongé dans « écoresponsable ».
  childExample: Tu es responsable de ton hamster, c'est à toi de le nourrir.
  example: Le transporteur sera tenu pour responsable des dégâts.
  otherSenses:
    - { minLevel: 2, text: "Qui est la cause d'un événement fâcheux." }
    - { minLevel: 2, text: "Qui est sérieux et réfléchit avant d'agir." }
    - { partOfSpeech: noun, gender: both, minLevel: 2, text: "Personne qui dirige un groupe ou un service." }
  plainEtymology: Vient d'un mot latin qui veut dire « répondre », car on répond de ce que l'on fait.
  etymology: Formé sur responsum, supin du latin respondere, « répondre, se porter garant ».
  etymons: [{ dictId: latin, headword: respondere, meaning: répondre }]
  synonyms: [garant, comptable]
  childSynonyms: [chargé]
  family: [responsabilité, irresponsable, responsabiliser]

- headword: ressembler
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Être presque pareil, comme deux jumeaux.
    2: Avoir des points communs avec une personne ou une chose.
    3: Présenter des traits d'aspect ou de caractère analogues à ceux d'un autre.
    4: Rappeler un autre être par certains traits, sans se confondre avec lui.
    5: Avoir des traits communs et, pour un acte, être conforme au caractère de son auteur. Constate un état, quand « imiter » suppose une intention.
    6: En biologie de l'évolution, partager des caractères, soit par héritage d'un ancêtre commun, ce qui est l'homologie, soit par convergence, comme le dauphin et le requin.
    7: Formé sur « sembler », le verbe a gardé l'idée de similitude que celui-ci a troquée contre l'apparence ; Foucault voit dans cette relation le principe du savoir de la Renaissance.
  childExample: Avec cette barbe blanche, tu vas ressembler au père Noël.
  example: Deux frères peuvent se ressembler comme deux gouttes d'eau.
  plainEtymology: Vient de « sembler », né d'un mot latin qui veut dire « pareil ».
  etymology: De re- et sembler, du bas latin similare, dérivé de similis, « semblable ».
  etymons: [{ dictId: latin, headword: similis, meaning: semblable }]
  synonyms: [rappeler, s'apparenter, tenir de]
  family: [ressemblance, ressemblant, semblable]

- headword: ressentir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Sentir quelque chose dans ton corps ou dans ton cœur, comme le froid ou la joie.
    2: Avoir une sensation ou une émotion.
    3: Éprouver une sensation physique ou un sentiment.
    4: Éprouver intimement, d'une manière qui peut différer de ce que les autres constatent.
    5: Être affecté par une impression ou un contrecoup. Plus intérieur que « sentir », il ne s'applique pas à la simple perception d'une odeur.
    6: En philosophie de l'esprit, vivre un état sous son aspect qualitatif, l'effet que cela fait d'avoir mal ou peur, par opposition à son rôle fonctionnel.
    7: Sentir vivement ou en retour ; le verbe est resté neutre, alors que « ressentiment », qui pouvait dire la gratitude au XVIIᵉ siècle, s'est réduit à la rancune.
  childExample: C'est normal de ressentir de la tristesse quand un ami s'en va.
  example: Sous anesthésie, vous ne devriez ressentir aucune douleur.
  otherSenses:
    - { minLevel: 4, text: "« Se ressentir de », c'est continuer à subir les effets de quelque chose." }
  plainEtymology: Est formé de « sentir » et de « re- », qui le rend plus fort.
  etymology: De re- et sentir, du latin sentire, « percevoir ».
  etymons: [{ dictId: latin, headword: sentire, meaning: percevoir }]
  synonyms: [éprouver, sentir]
  family: [sentir, ressenti, ressentiment, sentiment]

- headword: restaurant
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🍽️
  levels:
    1: Endroit où l'on paie pour manger un repas apporté par un serveur.
    2: Lieu où l'on sert des repas à des clients.
    3: Établissement qui prépare et sert des repas contre paiement.
    4: Établissement où l'on prend un repas choisi sur une carte, par commodité ou pour le plaisir de sortir.
    5: Maison qui sert à manger, de la plus modeste à la plus réputée. Terme générique, il n'évoque ni la simplicité du bistrot ni le gîte de l'auberge.
    6: Pour les historiens de l'alimentation, établissement caractérisé par la table individuelle, la carte et les prix affichés, en rupture avec la table d'hôte à heure fixe.
    7: Le mot désigna un bouillon reconstituant avant de passer, dans le Paris des années 1760, aux maisons qui le servaient, puis à tout commerce de repas.
  childExample: Ce soir, nous dînons au restaurant et le serveur nous apporte le menu.
  example: J'ai réservé une table pour deux dans un restaurant étoilé.
  plainEtymology: C'était autrefois le nom d'un bouillon qui « restaurait » les forces.
  etymology: Participe présent de restaurer, du latin restaurare, « rétablir », d'abord appliqué à un aliment fortifiant.
  etymons: [{ dictId: latin, headword: restaurare, meaning: rétablir }]
  synonyms: [auberge, brasserie, bistrot]
  family: [restaurer, restaurateur, restauration]

- headword: reste
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce qui est encore là, comme le bout de gâteau que personne n'a mangé.
    2: Ce qu'il y a encore quand on a enlevé une partie.
    3: Partie d'un ensemble qui subsiste une fois les autres retirées, utilisées ou mentionnées.
    4: Ce qui demeure d'un tout, souvent tenu pour secondaire ou réduit à l'état de trace.
    5: Partie subsistante et, au pluriel, reliefs d'un repas ou dépouille. Neutre, il n'a ni la noblesse de « vestige » ni la valeur de déchet de « résidu ».
    6: En arithmétique, entier positif ou nul, strictement inférieur au diviseur, qui subsiste dans une division euclidienne ; il fonde la notion de congruence.
    7: D'abord féminin, ce nom de ce qui demeure a fourni les connecteurs « du reste » et « au reste », où le surplus devient un argument ajouté.
  childExample: Mange une part de tarte et garde le reste pour demain.
  example: Versez un acompte aujourd'hui, vous paierez tout le reste à la livraison.
  otherSenses:
    - { minLevel: 2, text: "Dans une division, quantité que l'on ne peut plus partager." }
    - { minLevel: 2, text: "Au pluriel, nourriture qui n'a pas été mangée à un repas." }
    - { minLevel: 3, text: "Au pluriel, ruines d'un édifice ou ossements d'un mort." }
  plainEtymology: Vient du verbe « rester ».
  etymology: Tiré de rester, du latin restare, « s'arrêter, subsister ».
  etymons: [{ dictId: latin, headword: restare, meaning: subsister }]
  synonyms: [restant, surplus, reliquat]
  family: [rester, restant]

- headword: rester
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne pas partir de l'endroit où tu es.
    2: Continuer d'être au même endroit ou dans le même état.
    3: Demeurer dans un lieu, une position ou une situation pendant un certain temps.
    4: Se maintenir là où l'on est, par choix ou par contrainte, quand d'autres partent ou changent.
    5: Ne pas quitter un lieu et, au figuré, survivre dans les mémoires. C'est le verbe ordinaire, face à « demeurer », plus littéraire et plus durable.
    6: En grammaire, verbe attributif marquant la persistance d'un état ; il présuppose que celui-ci existait déjà et s'oppose ainsi à « devenir ».
    7: D'abord « subsister », comme en latin, le verbe a gagné sur « demeurer » l'expression du séjour ; il signifie même « habiter » au Québec et dans plusieurs régions.
  childExample: Tu as de la fièvre, tu dois rester au lit toute la journée.
  example: Partir ou rester, il faut maintenant choisir.
  otherSenses:
    - { minLevel: 1, text: "Être encore là quand une partie a été enlevée." }
    - { minLevel: 2, text: "Être encore à faire." }
  plainEtymology: Vient d'un mot latin qui veut dire « s'arrêter ».
  etymology: Du latin restare, « s'arrêter, subsister », composé de stare, « se tenir debout ».
  etymons: [{ dictId: latin, headword: restare, meaning: subsister }, { dictId: latin, headword: stare, meaning: se tenir debout }]
  synonyms: [demeurer, séjourner, subsister]
  family: [reste, restant]

- headword: résultat
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce que tu obtiens à la fin, comme le nombre trouvé après un calcul.
    2: Ce que donne une action, un travail ou une opération.
    3: Ce qui est produit par une action, une recherche ou un ensemble de causes.
    4: Aboutissement d'un processus, d'après lequel on juge les efforts fournis.
    5: État final d'une action et, absolument, succès. Il vient au terme d'une démarche, alors que la conséquence peut en être une suite lointaine et imprévue.
    6: En comptabilité, solde auquel aboutit un exercice, différence entre produits et charges, appelée bénéfice si elle est positive et perte dans le cas contraire.
    7: Ce qui découle d'une cause est, à la lettre, ce qui en rebondit ; la scolastique a donné ce sens abstrait à un verbe latin qui se disait de l'écho.
  childExample: Le résultat de cette addition est douze.
  example: Le résultat du scrutin sera proclamé à vingt heures.
  otherSenses:
    - { minLevel: 2, text: "Score d'un match, issue d'une élection ou note d'un examen." }
  plainEtymology: Vient d'un mot latin qui veut dire « rebondir ».
  etymology: Du latin scolastique resultatum, de resultare, « rebondir, rejaillir ».
  etymons: [{ dictId: latin, headword: resultare, meaning: rebondir }]
  synonyms: [effet, conséquence, aboutissement]
  family: [résulter, résultante]

- headword: retard
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ⏰
  levels:
    1: Le fait d'arriver après l'heure, quand la classe a déjà commencé.
    2: Fait d'arriver ou d'agir plus tard que prévu.
    3: Écart entre le moment attendu et le moment, plus tardif, où une chose se produit.
    4: Décalage par rapport à un horaire ou à un rythme, généralement perçu comme un manquement.
    5: Dépassement du moment fixé et, au figuré, moindre avancement. Il se constate ou se subit, alors que le délai s'accorde.
    6: Arrivée après le moment prévu ; en harmonie, prolongation d'une note dans l'accord suivant, qui diffère la note attendue et crée une dissonance à résoudre.
    7: Ce nom du temps dépassé a supplanté le classique « retardement » ; appliqué aux sociétés, il suppose une histoire unique où chacune occuperait un rang.
  childExample: Dépêche-toi, nous allons être en retard à l'école !
  example: En raison d'une panne, le train aura vingt minutes de retard.
  otherSenses:
    - { minLevel: 2, text: "Situation de celui qui est moins avancé que les autres." }
  plainEtymology: Vient de « retarder », de la famille de « tard ».
  etymology: Tiré de retarder, du latin retardare, formé sur tardus, « lent ».
  etymons: [{ dictId: latin, headword: retardare, meaning: retarder }, { dictId: latin, headword: tardus, meaning: lent }]
  family: [retarder, retardataire, tard, tardif]

- headword: retenir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Tenir quelqu'un pour l'empêcher de partir ou de tomber.
    2: Empêcher une personne ou une chose de s'en aller.
    3: Maintenir en place ou garder ce qui tend à s'échapper.
    4: Opposer une résistance à un départ ou à un élan, par la force ou par la persuasion.
    5: Empêcher de partir et, au figuré, garder en mémoire ou après un tri. Laisse subsister l'élan contrarié, alors qu'« arrêter » y met fin.
    6: Ne pas laisser partir ; en droit des sûretés, garder la chose d'autrui jusqu'au paiement de ce qui est dû, comme peut le faire le garagiste dont la facture reste impayée.
    7: Tenir en arrière, donc garder ; le verbe disait aussi l'engagement d'un homme par son seigneur, d'où l'anglais retinue, l'escorte, quand « retenue » évoluait vers la maîtrise de soi.
  childExample: Je tire sur la laisse pour retenir mon chien.
  example: Émue, elle n'a pas pu retenir ses larmes.
  otherSenses:
    - { minLevel: 1, text: "Garder dans sa mémoire." }
    - { minLevel: 2, text: "Réserver une place, une table ou une chambre." }
    - { minLevel: 3, text: "Choisir une proposition ou un candidat parmi d'autres." }
    - { minLevel: 3, text: "Prélever une partie d'une somme." }
  plainEtymology: Vient d'un mot latin qui veut dire « tenir en arrière ».
  etymology: Du latin retinere, « arrêter, garder », composé de tenere, « tenir ».
  etymons: [{ dictId: latin, headword: retinere, meaning: retenir }, { dictId: latin, headword: tenere, meaning: tenir }]
  synonyms: [garder, maintenir, contenir]
  family: [retenue, rétention, tenir]

- headword: retirer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Enlever quelque chose, comme tes chaussures en arrivant à la maison.
    2: Enlever une chose de l'endroit où elle se trouve.
    3: Ôter ou faire sortir ce qui avait été mis quelque part.
    4: Reprendre ce qui était placé, donné ou avancé, en annulant un geste antérieur.
    5: Ôter d'un lieu et, au figuré, reprendre un droit ou une parole. Il n'a ni la violence d'« arracher » ni la technicité d'« extraire ».
    6: En droit administratif, faire disparaître un acte avec effet rétroactif, comme s'il n'avait jamais existé, tandis que l'abroger ne vaut que pour l'avenir.
    7: Tirer en arrière ; le verbe a évincé l'ancien retraire, dont il a pourtant adopté les dérivés « retrait » et « retraite » comme noms d'action.
  childExample: Maman prend une pince pour retirer l'écharde de mon doigt.
  example: Les visiteurs sont priés de retirer leurs chaussures avant d'entrer dans le temple.
  otherSenses:
    - { minLevel: 2, text: "Aller chercher de l'argent à la banque ou un colis à un guichet." }
    - { minLevel: 3, text: "Obtenir un avantage de quelque chose." }
    - { minLevel: 3, text: "« Se retirer », c'est s'en aller ou cesser une activité." }
  plainEtymology: Est formé de « re- », qui veut dire « en arrière », et de « tirer ».
  etymology: De re- et tirer, dont l'origine est discutée.
  synonyms: [enlever, ôter, extraire]
  family: [tirer, retiré, étirer]

- headword: retour
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ↩️
  levels:
    1: Le chemin que tu fais pour revenir à la maison.
    2: Fait de revenir à l'endroit d'où l'on est parti.
    3: Déplacement vers le point de départ ; moment où l'on y arrive.
    4: Fait de regagner un lieu ou un état, chargé d'attente, de soulagement ou de nostalgie.
    5: Mouvement inverse de l'aller et, au figuré, réapparition ou réciprocité. Appliqué à un état passé, il ne porte pas le jugement défavorable de « régression ».
    6: En hydrologie, réapparition d'un événement d'intensité donnée ; une période de retour de cent ans signifie une chance sur cent, chaque année, de subir une telle crue.
    7: Le nom du mouvement qui ramène a désigné aussi le revirement de fortune ; il traduit le νόστος d'Ulysse, accompli une fois, comme la répétition éternelle pensée par Nietzsche.
  childExample: À l'aller nous avons marché, et au retour nous avons pris le bus.
  example: Je vous appellerai dès mon retour de vacances.
  otherSenses:
    - { minLevel: 2, text: "Réapparition d'une chose, comme le printemps ou le calme." }
    - { minLevel: 3, text: "Renvoi d'un objet à son expéditeur." }
    - { minLevel: 3, text: "« En retour » veut dire en échange." }
  plainEtymology: Vient du verbe « retourner ».
  etymology: Tiré de retourner, formé sur tourner, du latin tornare, « façonner au tour ».
  etymons: [{ dictId: latin, headword: tornare, meaning: façonner au tour }]
  synonyms: [rentrée, réapparition]
  family: [retourner, tour, aller-retour]

- headword: retourner
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Aller encore une fois dans un endroit où tu es déjà allé.
    2: Aller de nouveau dans un lieu que l'on a quitté.
    3: Se rendre une nouvelle fois quelque part, ou regagner son point de départ.
    4: Reprendre le chemin d'un lieu ou d'un état antérieur, par habitude, par devoir ou par attachement.
    5: Aller de nouveau et, transitivement, mettre à l'envers. Il est à « revenir » ce qu'« aller » est à « venir », un mouvement qui éloigne du locuteur.
    6: Regagner son point de départ ; en programmation, rendre la main au code appelant à la fin d'une fonction et, par calque de l'anglais, lui transmettre une valeur.
    7: De l'idée de tourner en sens inverse sont nés le trajet refait et le renversement ; la langue les distingue par l'auxiliaire, « être » pour l'un, « avoir » pour l'autre.
  childExample: J'ai adoré le zoo, je veux y retourner !
  example: Elle n'a jamais voulu retourner là-bas, dans la ville de son enfance.
  otherSenses:
    - { minLevel: 1, text: "Mettre une chose de l'autre côté, comme une crêpe ou une carte." }
    - { minLevel: 1, text: "« Se retourner », c'est tourner la tête ou le corps pour regarder derrière soi." }
    - { minLevel: 3, text: "Renvoyer un objet à son expéditeur." }
  plainEtymology: Est formé de « re- », qui veut dire « en arrière », et de « tourner ».
  etymology: De re- et tourner, du latin tornare, « façonner au tour ».
  etymons: [{ dictId: latin, headword: tornare, meaning: façonner au tour }]
  synonyms: [revenir, repartir, regagner]
  family: [retour, retournement, tourner]

- headword: retrouver
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Découvrir enfin où était ce que tu avais perdu.
    2: Trouver une chose perdue ou une personne disparue.
    3: Avoir de nouveau ce qui était égaré, oublié ou éloigné.
    4: Rentrer en possession de ce qui manquait, avec le soulagement de le reconnaître.
    5: Remettre la main sur un objet et, au figuré, regagner un état. Porte sur du déjà connu, alors que « découvrir » porte sur du nouveau.
    6: Localiser ce qui était perdu ou enfoui ; en sciences de l'information, extraire d'un fonds les documents pertinents pour une requête, opération que l'on évalue par le rappel et la précision.
    7: Trouver ce qui fut sien ; Platon définit ainsi tout savoir par la réminiscence, et Proust clôt son œuvre sur le participe de ce verbe, opposé au temps perdu.
  childExample: J'ai perdu mon bonnet, aide-moi à le retrouver.
  example: Après des mois d'insomnie, il a fini par retrouver le sommeil.
  otherSenses:
    - { minLevel: 1, text: "Rejoindre quelqu'un, être de nouveau avec lui." }
    - { minLevel: 2, text: "« Se retrouver », c'est être soudain dans une situation imprévue." }
    - { minLevel: 3, text: "« S'y retrouver », c'est parvenir à se repérer." }
  plainEtymology: Est formé de « re- », qui veut dire « de nouveau », et de « trouver ».
  etymology: De re- et trouver, que l'on rattache d'ordinaire au latin tropus, « figure de style », par l'idée d'inventer.
  etymons: [{ dictId: latin, headword: tropus, meaning: figure de style }]
  synonyms: [récupérer, recouvrer]
  family: [retrouvailles, trouver, trouvaille]

- headword: réunion
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Moment où des gens se retrouvent pour discuter, comme les parents avec la maîtresse.
    2: Rencontre de plusieurs personnes venues parler d'un sujet.
    3: Rassemblement organisé de personnes pour s'informer, débattre ou décider.
    4: Séance où l'on se retrouve autour d'un ordre du jour, rituel ordinaire de la vie professionnelle.
    5: Action de rassembler et, par métonymie, le groupe ou la séance. Moins solennelle que l'assemblée, elle est concertée, au contraire de l'attroupement.
    6: En droit des libertés, groupement momentané et organisé en vue d'échanger des idées, distinct de l'association, qui est durable ; une loi de 1881 l'affranchit de l'autorisation préalable.
    7: Avant de nommer une assemblée, le mot a désigné le rattachement d'un fief ou d'un territoire, comme dans la politique d'annexions menée par Louis XIV.
  childExample: Ce soir, tous les parents ont une réunion avec la maîtresse.
  example: La directrice est en réunion avec son équipe jusqu'à midi.
  otherSenses:
    - { minLevel: 3, text: "Action de mettre ensemble des éléments séparés." }
    - { minLevel: 4, text: "En mathématiques, ensemble des éléments appartenant à l'un au moins de deux ensembles." }
  plainEtymology: Vient de « réunir », de la famille de « un ».
  etymology: Dérivé de réunir, d'après union, du latin unio, formé sur unus, « un ».
  etymons: [{ dictId: latin, headword: unus, meaning: un }]
  synonyms: [assemblée, rencontre, rassemblement]
  family: [réunir, union, unir]

- headword: réunir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Mettre ensemble, comme toute la famille autour d'une table.
    2: Rassembler des personnes ou des choses.
    3: Mettre ensemble des éléments séparés pour former un groupe ou un tout.
    4: Rapprocher ce qui était dispersé ou divisé, en vue d'une fin commune.
    5: Rassembler et, au figuré, posséder à la fois plusieurs qualités. Les éléments restent distincts, tandis qu'« unir » les lie et que « fondre » les confond.
    6: Mettre ensemble ce qui était séparé ; en chirurgie, maintenir au contact les bords d'une plaie, afin d'obtenir une cicatrisation dite de première intention.
    7: D'abord unir de nouveau, un domaine à la Couronne ou des amis brouillés, le verbe ne présuppose plus d'unité antérieure et dit le simple rassemblement.
  childExample: Pour Noël, mamie veut réunir toute la famille autour de sa table.
  example: Le conseil municipal doit se réunir au moins une fois par trimestre.
  otherSenses:
    - { minLevel: 2, text: "« Se réunir », c'est se retrouver à plusieurs dans un même lieu." }
  plainEtymology: Vient de « unir », qui veut dire « ne faire qu'un ».
  etymology: De ré- et unir, du latin unire, dérivé de unus, « un ».
  etymons: [{ dictId: latin, headword: unire, meaning: unir }, { dictId: latin, headword: unus, meaning: un }]
  synonyms: [rassembler, regrouper, assembler]
  family: [réunion, unir, union]

- headword: réussir
  partOfSpeech: verb
  minLevel: 1
  emoji: 🏆
  levels:
    1: Arriver à faire ce que tu voulais, comme rouler à vélo sans tomber.
    2: Obtenir le bon résultat que l'on espérait.
    3: Atteindre le but visé ; avoir une issue heureuse.
    4: Parvenir à ses fins ; sans complément, accéder à une position que la société juge enviable.
    5: Bien tourner, pour une entreprise, ou atteindre son but, pour une personne. N'implique pas d'adversaire, à la différence de « gagner » et de « triompher ».
    6: En psychologie sociale, atteindre un objectif, issue que chacun tend à attribuer à ses mérites tout en imputant ses échecs aux circonstances, selon le biais d'autocomplaisance.
    7: Cet italianisme du XVIᵉ siècle signifiait aboutir, bien ou mal ; comme « succès », il s'est restreint à l'issue favorable.
  childExample: À force de m'entraîner, je vais réussir à faire la roue.
  example: Elle a travaillé toute l'année pour réussir brillamment son examen.
  otherSenses:
    - { minLevel: 3, text: "« Réussir à » quelqu'un, c'est lui faire du bien." }
  plainEtymology: Vient d'un mot italien qui veut dire « ressortir », un peu comme « s'en sortir ».
  etymology: De l'italien riuscire, « ressortir, aboutir », formé sur uscire, du latin exire, « sortir ».
  etymons: [{ dictId: latin, headword: exire, meaning: sortir }]
  synonyms: [parvenir, arriver, aboutir]
  family: [réussite, réussi]

- headword: rêve
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 💭
  levels:
    1: Histoire que tu vois dans ta tête pendant que tu dors.
    2: Suite d'images qui viennent à l'esprit pendant le sommeil.
    3: Activité mentale du dormeur, faite de scènes qu'il prend pour réelles.
    4: Vision du sommeil, affranchie de la logique, où se mêlent souvenirs, craintes et désirs.
    5: Production de l'esprit endormi et, par extension, idéal ou chimère. Il n'a pas la valeur prophétique du songe et échappe, plus que la rêverie, à la volonté.
    6: En psychanalyse, production du sommeil où s'accomplit un désir refoulé, dont le contenu latent est déguisé par condensation et par déplacement.
    7: Apparu seulement au XVIIᵉ siècle, le mot a détrôné « songe » pour les visions du sommeil ; le romantisme, puis le surréalisme, en ont fait une voie de connaissance.
  childExample: Cette nuit, j'ai fait un beau rêve où je volais.
  example: Au réveil, il ne lui restait de son rêve que des images confuses.
  otherSenses:
    - { minLevel: 1, text: "Chose que l'on aimerait très fort avoir ou faire un jour." }
  plainEtymology: Vient du verbe « rêver », qui voulait dire autrefois « vagabonder ».
  etymology: Tiré de rêver, en ancien français resver, « errer, délirer », d'origine discutée.
  synonyms: [songe, vision]
  family: [rêver, rêveur, rêverie, rêvasser]

- headword: réveiller
  partOfSpeech: verb
  minLevel: 1
  emoji: ⏰
  levels:
    1: Faire ouvrir les yeux à quelqu'un qui dort.
    2: Tirer quelqu'un du sommeil.
    3: Faire passer du sommeil à l'état de veille.
    4: Interrompre le sommeil ou la torpeur de quelqu'un, souvent avec brusquerie.
    5: Tirer du sommeil et, au figuré, ranimer ce qui était assoupi. Fait renaître un sentiment ancien, quand « éveiller » en fait naître un nouveau.
    6: En neurophysiologie, rétablir la vigilance d'un dormeur en activant les systèmes d'éveil du tronc cérébral ; le stimulus nécessaire est plus fort en sommeil lent profond.
    7: Forme renforcée d'« éveiller », le verbe lui a pris l'emploi concret de la sortie du sommeil ; sa famille a nommé le repas nocturne du réveillon.
  childExample: Chut, tu vas réveiller le bébé qui dort !
  example: Il dort si profondément que même l'orage n'a pu le réveiller.
  otherSenses:
    - { minLevel: 1, text: "« Se réveiller », c'est arrêter de dormir." }
    - { minLevel: 3, text: "Faire renaître une douleur, un souvenir ou un sentiment." }
  plainEtymology: Vient de « éveiller », de la famille de « veiller », ne pas dormir.
  etymology: De re- et éveiller, qui remonte au latin vigilare, « veiller ».
  etymons: [{ dictId: latin, headword: vigilare, meaning: veiller }]
  synonyms: [éveiller, ranimer]
  family: [réveil, réveillon, éveiller, veiller]

- headword: révéler
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Dire un secret que personne ne connaissait.
    2: Faire connaître ce qui était caché.
    3: Porter à la connaissance d'autrui un fait secret ou ignoré.
    4: Mettre au jour une vérité dont la découverte change le regard que l'on portait sur les choses.
    5: Faire connaître un secret et, pour un indice, laisser paraître. Insiste sur le passage du caché au connu, « divulguer » sur l'ampleur de la diffusion.
    6: Faire apparaître ce qui était caché ; en photographie argentique, rendre visible l'image latente, en réduisant en argent métallique les cristaux d'halogénure que la lumière a touchés.
    7: Ôter le voile ; le latin chrétien traduit ainsi le verbe grec d'où vient « apocalypse », et le mot s'est dit de Dieu avant de s'étendre aux secrets profanes.
  childExample: Le magicien refuse de révéler son secret.
  example: Un journaliste n'est pas tenu de révéler ses sources.
  otherSenses:
    - { minLevel: 3, text: "Être le signe d'une qualité ou d'un état." }
    - { minLevel: 3, text: "« Se révéler », c'est apparaître finalement tel que l'on est." }
  plainEtymology: Vient d'un mot latin qui veut dire « enlever le voile ».
  etymology: Du latin revelare, « dévoiler », formé sur velum, « voile ».
  etymons: [{ dictId: latin, headword: revelare, meaning: dévoiler }, { dictId: latin, headword: velum, meaning: voile }]
  synonyms: [dévoiler, divulguer]
  childSynonyms: [dire, avouer]
  family: [révélation, révélateur]

- headword: revenir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Être de nouveau là après être parti, comme les hirondelles au printemps.
    2: Venir de nouveau, ou rentrer à son point de départ.
    3: Regagner le lieu que l'on avait quitté ; se présenter une nouvelle fois.
    4: Reparaître après une absence, là où l'on est attendu ou connu.
    5: Venir de nouveau et, au figuré, reprendre un sujet ou resurgir en mémoire. Le trajet est vu depuis son terme, à l'inverse de « repartir ».
    6: En linguistique, verbe de mouvement déictique, qui pose un déplacement vers le lieu du locuteur et présuppose que le sujet s'y est déjà trouvé.
    7: L'idée de retour au point d'origine s'est étendue aux biens qui échoient et aux morts qui reparaissent ; les deux participes en ont tiré « revenu » et « revenant ».
  childExample: Attends-moi ici, je vais revenir dans cinq minutes.
  example: Le guichet ferme, il vous faudra revenir demain.
  otherSenses:
    - { minLevel: 2, text: "Se présenter de nouveau à la mémoire." }
    - { minLevel: 3, text: "« Revenir à », c'est coûter, équivaloir à, ou être dû à quelqu'un." }
    - { minLevel: 3, text: "« Revenir sur » une décision, c'est l'annuler." }
    - { minLevel: 3, text: "« Faire revenir » un aliment, c'est le dorer dans un corps gras." }
  plainEtymology: Est formé de « re- », qui marque le retour, et de « venir ».
  etymology: De re- et venir, du latin venire.
  etymons: [{ dictId: latin, headword: venire, meaning: venir }]
  synonyms: [rentrer, retourner, reparaître]
  family: [venir, revenu, revenant]

- headword: rêver
  partOfSpeech: verb
  minLevel: 1
  emoji: 😴
  levels:
    1: Voir des histoires dans sa tête en dormant.
    2: Vivre des scènes imaginaires pendant son sommeil.
    3: Avoir, en dormant, des images et des sensations que l'on croit réelles.
    4: S'abandonner, endormi ou éveillé, à des images qui éloignent du réel.
    5: Faire des songes et, par extension, désirer ou divaguer. Laisse l'esprit passif, tandis qu'« imaginer » construit et que « songer » s'est rapproché de la réflexion.
    6: En neurosciences, avoir une expérience consciente pendant le sommeil, plus fréquente et plus vive en phase paradoxale, sans lui être réservée.
    7: Le verbe a signifié vagabonder et délirer, puis méditer profondément à l'âge classique ; il n'a remplacé « songer » pour les visions du dormeur que tardivement.
  childExample: Cette nuit, en dormant, j'aimerais rêver de licornes.
  example: Devant un tel spectacle, il se pinça, croyant rêver.
  otherSenses:
    - { minLevel: 1, text: "Avoir très envie de quelque chose." }
    - { minLevel: 1, text: "Être dans la lune, ne pas faire attention." }
  plainEtymology: Vient d'un vieux mot français qui voulait dire « vagabonder ».
  etymology: De l'ancien français resver, « errer, délirer », dont l'origine est discutée.
  synonyms: [songer, rêvasser]
  family: [rêve, rêveur, rêverie]

- headword: revoir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Voir encore une fois, comme tes copains à la rentrée.
    2: Voir de nouveau une personne, un lieu ou un film.
    3: Se retrouver en présence de quelqu'un ou de quelque chose que l'on connaît.
    4: Retrouver par les yeux ou par le souvenir, en mesurant le temps écoulé.
    5: Voir de nouveau et, par extension, réexaminer. Dans ce sens, il n'affirme pas qu'il y a faute, ce qui en fait un substitut poli de « corriger ».
    6: Dans l'édition, examiner de nouveau un texte pour l'amender ; la dernière version contrôlée par l'auteur sert souvent de base aux éditions critiques.
    7: Voir de nouveau ; son infinitif pris comme nom, dans l'ancien « adieu jusqu'au revoir », a fourni la salutation ordinaire et réservé « adieu » aux séparations définitives.
  childExample: Mes copains m'ont manqué, j'ai hâte de les revoir.
  example: Il quitta son pays sans savoir qu'il ne devait jamais le revoir.
  otherSenses:
    - { minLevel: 2, text: "Étudier de nouveau une leçon, ou relire un texte pour le corriger." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "« Au revoir » se dit pour saluer quelqu'un que l'on quitte." }
  plainEtymology: Est formé de « re- », qui veut dire « encore », et de « voir ».
  etymology: De re- et voir, du latin videre ; le latin avait déjà revidere.
  etymons: [{ dictId: latin, headword: videre, meaning: voir }]
  synonyms: [retrouver]
  family: [voir, revue, révision]

- headword: riche
  partOfSpeech: adjective
  minLevel: 1
  emoji: 💰
  levels:
    1: Qui a beaucoup d'argent, comme un roi avec ses coffres pleins d'or.
    2: Qui possède beaucoup d'argent ou de biens.
    3: Dont la fortune ou les revenus dépassent largement les besoins.
    4: Qui vit dans l'abondance, condition qui attire l'envie, la considération ou la critique.
    5: Pourvu de grands biens et, au figuré, de ressources variées. Plus direct qu'« aisé », il n'implique pas l'étalage qu'évoque « opulent ».
    6: En économie des inégalités, se dit des ménages situés au sommet de la distribution, dernier décile ou centile, le patrimoine y étant plus concentré que le revenu.
    7: L'adjectif francique signifiait « puissant », comme le rappelle l'allemand Reich ; le français médiéval l'a fait glisser du pouvoir à la fortune qui l'accompagnait.
  childExample: Ce roi est si riche que ses coffres débordent d'or.
  example: Un héritage inattendu l'a rendu riche à millions.
  otherSenses:
    - { minLevel: 2, text: "Qui contient ou produit quelque chose en grande quantité." }
    - { partOfSpeech: noun, gender: both, minLevel: 1, text: "Personne qui a beaucoup d'argent." }
  plainEtymology: Vient d'un mot de la langue des Francs qui veut dire « puissant ».
  etymology: D'un adjectif francique signifiant « puissant », apparenté à l'allemand reich.
  synonyms: [fortuné, aisé, opulent]
  family: [richesse, enrichir, richement, richissime]

- headword: ridicule
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui donne envie de se moquer, comme un roi qui porterait une casserole sur la tête.
    2: Qui fait rire sans le vouloir et attire les moqueries.
    3: Qui provoque la moquerie par son aspect, sa sottise ou sa prétention.
    4: Qui prête à rire à ses dépens, par un écart entre ce qu'il veut paraître et ce qu'il est.
    5: Digne de moquerie et, par hyperbole, insignifiant. Comporte un jugement dépréciatif absent de « comique », sans aller jusqu'à la difformité de « grotesque ».
    6: Dans la poétique de la comédie, qualifie un défaut qui fait rire ; Aristote le définit comme une laideur qui ne cause ni douleur ni dommage.
    7: Le latin qualifiait aussi bien le plaisant que le risible ; le français n'a gardé que le second, dont la société de cour a fait une sanction redoutée.
  childExample: Je me sens ridicule avec ce chapeau, tout le monde va se moquer.
  example: À force de se vanter, il s'est rendu ridicule et toute la salle a ri de lui.
  otherSenses:
    - { minLevel: 2, text: "Très petit, sans importance, en parlant d'une quantité." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Ce qui expose à la moquerie." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui fait rire ».
  etymology: Du latin ridiculus, « plaisant, risible », dérivé de ridere, « rire ».
  etymons: [{ dictId: latin, headword: ridiculus, meaning: risible }, { dictId: latin, headword: ridere, meaning: rire }]
  synonyms: [risible, grotesque, absurde]
  family: [ridiculiser, ridiculement, rire]

- headword: rigoler
  partOfSpeech: verb
  register: familiar
  minLevel: 1
  emoji: 😄
  levels:
    1: Rire et bien s'amuser, comme quand un copain fait des grimaces.
    2: Rire ou s'amuser, dans le langage familier.
    3: Rire de bon cœur, prendre du bon temps en compagnie.
    4: Rire sans façon ni retenue, dans une atmosphère de camaraderie.
    5: S'amuser en riant et, par extension, parler à la légère. Plus bonhomme que « ricaner », il est moins relâché que « se marrer ».
    6: En sociolinguistique, variante familière de « rire », dont l'emploi dépend de la situation plus que du milieu ; sa conjugaison régulière la favorise à l'oral.
    7: Attesté dès le Moyen Âge au sens de se divertir, le verbe a vécu dans la langue populaire, où le XIXᵉ siècle l'a rapproché du simple rire et en a tiré « rigolo ».
  childExample: Avec ses grimaces, mon copain me fait bien rigoler.
  example: Allez, te fâche pas, c'était juste pour rigoler !
  otherSenses:
    - { minLevel: 2, text: "Plaisanter, ne pas parler sérieusement." }
  plainEtymology: Vient peut-être du mélange de « rire » et d'un vieux verbe qui voulait dire « s'amuser ».
  etymology: Origine discutée ; peut-être un croisement de rire et de l'ancien français galer, « s'amuser ».
  synonyms: [rire, s'amuser, plaisanter]
  family: [rigolo, rigolade, rigolard]

- headword: rire
  partOfSpeech: verb
  minLevel: 1
  emoji: 😂
  levels:
    1: Faire « ha, ha, ha ! » quand quelque chose est drôle.
    2: Montrer sa gaieté en ouvrant la bouche et en faisant de petits bruits.
    3: Exprimer l'amusement par un mouvement du visage et des expirations saccadées et sonores.
    4: Laisser éclater une gaieté souvent contagieuse, qui peut rapprocher ou blesser.
    5: Manifester son amusement et, avec « de », se moquer. Il engage la voix et tout le corps, alors que « sourire » reste silencieux et maîtrisé.
    6: En éthologie, émettre une vocalisation rythmée qui signale le jeu, comportement dont on retrouve l'homologue dans le halètement des grands singes chatouillés.
    7: Cette expression de la gaieté passe, d'Aristote à Rabelais, pour le propre de l'homme ; Bergson y voit la sanction sociale du mécanique plaqué sur du vivant.
  childExample: Le clown nous a fait rire aux éclats.
  example: Mieux vaut en rire qu'en pleurer.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Bruit joyeux que l'on fait quand on trouve quelque chose drôle." }
    - { minLevel: 2, text: "« Rire de » quelqu'un, c'est se moquer de lui." }
    - { minLevel: 1, text: "Plaisanter, ne pas être sérieux." }
  plainEtymology: Vient d'un mot latin que l'on retrouve dans « ridicule ».
  etymology: Du latin ridere, « rire », dont l'accent s'est déplacé dans la langue parlée.
  etymons: [{ dictId: latin, headword: ridere, meaning: rire }]
  synonyms: [rigoler, s'esclaffer, pouffer]
  family: [sourire, rieur, risible, risée]

- headword: risque
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: ⚠️
  levels:
    1: Chose mauvaise qui pourrait arriver, comme tomber quand on grimpe à un arbre.
    2: Danger possible.
    3: Éventualité d'un événement fâcheux, plus ou moins prévisible.
    4: Danger éventuel que l'on subit, ou que l'on accepte dans l'espoir d'un gain.
    5: Possibilité d'un dommage. Il se calcule et se prend, alors que le danger est la source du mal et le péril une menace pressante.
    6: En géographie, éventualité d'un dommage née de la rencontre d'un aléa et d'enjeux vulnérables ; un séisme en plein désert n'en constitue presque aucun.
    7: Né dans les contrats maritimes de la Méditerranée médiévale, le mot fait du péril un objet de calcul ; Ulrich Beck y voit le trait central des sociétés industrielles avancées.
  childExample: Si tu cours au bord de la piscine, tu prends le risque de glisser.
  example: Le tabac augmente fortement le risque de cancer.
  plainEtymology: Vient d'un mot italien qui désignait les dangers du commerce en mer.
  etymology: De l'ancien italien risco, dont l'origine, latine, grecque ou arabe, est discutée.
  synonyms: [danger, péril, menace]
  family: [risquer, risqué, risque-tout]

- headword: risquer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Mettre en danger, comme le pompier met sa vie en danger dans le feu.
    2: S'exposer à un danger ou à perdre quelque chose.
    3: Exposer un bien ou sa personne à un dommage possible.
    4: Engager ce à quoi l'on tient dans une entreprise incertaine, par courage ou par imprudence.
    5: Mettre en jeu ou encourir, l'objet pouvant être le bien menacé comme le mal redouté. Souligne la perte possible, quand « oser » souligne l'audace.
    6: En finance, exposer un capital à une perte en contrepartie d'un rendement espéré supérieur à celui d'un placement sûr, écart que l'on nomme la prime.
    7: Du sens de mettre en péril, le verbe est devenu un semi-auxiliaire de l'éventualité fâcheuse, puis de toute éventualité, même heureuse, extension que les puristes critiquent.
  childExample: Le pompier est prêt à risquer sa vie pour sauver l'enfant.
  example: Il serait fou de risquer toutes ses économies sur un coup de dés.
  otherSenses:
    - { minLevel: 2, text: "« Risquer de » indique qu'une chose, souvent fâcheuse, pourrait arriver." }
    - { minLevel: 4, text: "Tenter une parole ou un geste sans être sûr de l'accueil qu'ils recevront." }
  plainEtymology: Vient du mot « risque ».
  etymology: Dérivé de risque, emprunté à l'ancien italien risco.
  synonyms: [hasarder, exposer, aventurer]
  childSynonyms: [mettre en danger]
  family: [risque, risqué, risque-tout]

- headword: roi
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👑
  levels:
    1: Homme qui porte une couronne et qui est le chef d'un pays.
    2: Homme qui règne sur un pays, en général à la suite de son père ou de sa mère.
    3: Souverain d'un royaume, dont la fonction est le plus souvent héréditaire et à vie.
    4: Monarque qui incarne l'État, que son pouvoir soit absolu ou purement symbolique.
    5: Chef d'une monarchie et, au figuré, celui qui domine en son genre. Le titre suppose une légitimité que l'on refuse au tyran.
    6: En histoire des institutions, souverain dont la dignité survit à la personne ; Kantorowicz a étudié cette fiction des deux corps, l'un mortel, l'autre politique.
    7: Le nom du souverain continue rex, parent du gaulois -rix et du sanskrit raja ; selon Benveniste, il désignait d'abord celui qui trace la ligne droite et fixe la règle.
  childExample: Le roi et la reine vivent dans un grand château.
  example: Louis XIV devint roi de France à l'âge de quatre ans.
  otherSenses:
    - { minLevel: 1, text: "Pièce la plus importante aux échecs, ou carte qui montre un homme couronné." }
    - { minLevel: 2, text: "Celui qui est le meilleur dans un domaine." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui dirige ».
  etymology: Du latin rex, « roi », par son accusatif regem, de la famille de regere, « diriger ».
  etymons: [{ dictId: latin, headword: rex, meaning: roi }, { dictId: latin, headword: regere, meaning: diriger }]
  synonyms: [souverain, monarque]
  family: [royal, royaume, royauté, reine]
  forms: [reine]

- headword: rôle
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🎭
  levels:
    1: Le personnage que tu joues dans un spectacle, comme le loup ou la fée.
    2: Ce qu'un acteur doit dire et faire dans une pièce ou un film.
    3: Texte et personnage confiés à un interprète.
    4: Personnage que l'on incarne à la scène ou dans la vie, sans se confondre avec lui.
    5: Partie tenue par un acteur et, au figuré, part prise à une action. Il se joue, alors que la fonction s'exerce en vertu d'un titre.
    6: En sociologie, ensemble des conduites attendues d'un individu en raison de sa position ; Ralph Linton y voit l'aspect dynamique du statut.
    7: Rouleau de parchemin, puis liste, d'où « enrôler » et « à tour de rôle », le mot a désigné le texte remis à l'acteur avant le personnage lui-même.
  childExample: Dans le spectacle de l'école, je joue le rôle du loup.
  example: Cette actrice a décroché le premier rôle du film.
  otherSenses:
    - { minLevel: 2, text: "Fonction ou influence d'une personne ou d'une chose." }
    - { minLevel: 2, text: "« À tour de rôle » veut dire l'un après l'autre." }
  plainEtymology: Vient d'un mot latin qui veut dire « rouleau », car le texte des acteurs était roulé.
  etymology: Du latin rotulus, « rouleau », diminutif de rota, « roue ».
  etymons: [{ dictId: latin, headword: rotulus, meaning: rouleau }, { dictId: latin, headword: rota, meaning: roue }]
  synonyms: [personnage, emploi]
  family: [enrôler, enrôlement, contrôle]

- headword: rompre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Casser en deux, comme un bout de pain ou une corde trop tendue.
    2: Casser quelque chose, ou y mettre fin d'un coup.
    3: Séparer en morceaux par un effort ; faire cesser brusquement un état ou un lien.
    4: Briser une continuité de façon nette, et souvent sans retour.
    5: Briser un objet et, plus couramment aujourd'hui, un lien ou un silence. Au sens concret, il est plus littéraire que « casser » ; au figuré, plus définitif qu'« interrompre ».
    6: En résistance des matériaux, se séparer sous une contrainte excessive, soit sans déformation préalable, comme le verre, soit après un allongement plastique, comme l'acier doux.
    7: Le verbe latin du bris a cédé à « casser » la plupart de ses emplois concrets ; son participe se cache dans « route », la voie frayée, et dans « banqueroute ».
  childExample: Ne tirez pas si fort, la corde va se rompre !
  example: Personne n'osait rompre le silence.
  otherSenses:
    - { minLevel: 3, text: "Mettre fin à une relation amoureuse ou amicale." }
    - { minLevel: 3, text: "Annuler un contrat ou cesser de respecter un engagement." }
    - { minLevel: 4, text: "« Rompre avec » une habitude ou une tradition, c'est l'abandonner." }
  plainEtymology: Vient d'un mot latin qui veut dire « casser », comme dans « rupture ».
  etymology: Du latin rumpere, « briser ».
  etymons: [{ dictId: latin, headword: rumpere, meaning: briser }]
  synonyms: [casser, briser]
  family: [rupture, interrompre, corrompre]

- headword: rouge
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🔴
  levels:
    1: De la couleur des fraises et des coquelicots.
    2: Qui a la couleur du sang ou d'une tomate mûre.
    3: De la couleur qui borde l'arc-en-ciel à l'extérieur, à côté de l'orangé.
    4: De la couleur du sang et du feu, associée à la passion, au danger et à l'interdit.
    5: Couleur de sang et, par métonymie du drapeau, révolutionnaire. Terme générique, il couvre les nuances que précisent « écarlate », « vermeil » et « cramoisi ».
    6: En optique, qualifie la lumière visible de plus grande longueur d'onde, d'environ 620 à 750 nanomètres, la moins déviée par un prisme.
    7: Issu d'un adjectif latin signifiant « roussâtre », le mot nomme la couleur du sang, la première que les langues distinguent après le noir et le blanc selon Berlin et Kay.
  childExample: Les voitures s'arrêtent quand le feu est rouge.
  example: L'arbitre a expulsé le joueur en brandissant un carton rouge.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "La couleur du sang et des cerises." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Produit de maquillage pour les lèvres ou les joues." }
    - { minLevel: 4, text: "Qui se réclame de la gauche révolutionnaire." }
  plainEtymology: Vient d'un mot latin que l'on retrouve dans « rubis ».
  etymology: Du latin rubeus, « roux, rougeâtre », de la famille de ruber, « rouge ».
  etymons: [{ dictId: latin, headword: rubeus, meaning: roux }, { dictId: latin, headword: ruber, meaning: rouge }]
  synonyms: [écarlate, vermeil, pourpre]
  family: [rougir, rougeur, rougeâtre, rougeole]
