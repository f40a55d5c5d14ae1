- headword: identifier
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Trouver qui est quelqu'un ou ce qu'est une chose, comme reconnaître un oiseau à son chant.
    2: Reconnaître une personne ou une chose et pouvoir dire son nom.
    3: Établir l'identité d'une personne ou la nature d'une chose.
    4: Déterminer avec certitude, à partir d'indices, à qui ou à quoi l'on a affaire.
    5: Déterminer ce qu'est un être ; aussi, tenir deux choses pour une seule. On peut identifier ce qu'on n'a jamais vu, alors que « reconnaître » fait appel au souvenir.
    6: Établir qui est quelqu'un. En sécurité informatique, c'est associer un utilisateur à un compte, étape distincte de l'authentification, qui vérifie cette déclaration au moyen d'une preuve.
    7: Reconnaître, d'abord « rendre identique » dans la langue scolastique. Le sens aujourd'hui dominant s'est développé au XIXe siècle, quand naturalistes et policiers ont rapporté spécimens et suspects à des descriptions enregistrées.
  childExample: Ce livre m'aide à identifier les arbres grâce à leurs feuilles.
  example: Les empreintes digitales ont permis d'identifier formellement le cambrioleur.
  otherSenses:
    - { minLevel: 3, text: "« S'identifier à », se mettre en pensée à la place de quelqu'un." }
    - { minLevel: 4, text: "Considérer une chose comme ne faisant qu'un avec une autre." }
  plainEtymology: Vient d'un mot latin qui veut dire « le même ».
  etymology: Formation savante sur le radical d'identité, du latin idem, « le même », avec -fier, de facere, « faire ».
  etymons: [{ dictId: latin, headword: idem, meaning: le même }, { dictId: latin, headword: facere, meaning: faire }]
  synonyms: [reconnaître, déterminer]
  family: [identité, identique, identification, identifiant]
- headword: identité
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🪪
  levels:
    1: Ce qui dit qui tu es, comme ton nom, ton prénom et ta date de naissance.
    2: Ensemble des renseignements qui permettent de savoir qui est une personne.
    3: Ensemble des caractères qui distinguent une personne ou un groupe de tous les autres.
    4: Ce qui fait qu'un être reste lui-même et se reconnaît tel, entre héritage reçu et choix personnels.
    5: Ce qui définit un individu ou un groupe ; aussi, caractère de choses en tout point pareilles. Elle n'admet pas de degrés, contrairement à la « ressemblance ».
    6: Fait d'être le même. En logique, relation que chaque objet n'entretient qu'avec lui-même ; d'après la loi de Leibniz, tout ce qui est vrai de l'un des termes l'est de l'autre.
    7: Caractère de ce qui est le même, terme forgé en latin tardif sur idem. Locke en fait un problème de la personne et de la mémoire ; le XXe siècle, une question d'appartenance.
  childExample: Mon nom et ma photo sont sur ma carte d'identité.
  example: L'espion voyageait sous une fausse identité.
  otherSenses:
    - { minLevel: 3, text: "Caractère de deux choses exactement pareilles." }
    - { minLevel: 4, text: "En mathématiques, égalité vraie pour toutes les valeurs des variables." }
  plainEtymology: Vient du latin « idem », qui veut dire « le même ».
  etymology: Emprunté au bas latin identitas, dérivé de idem, « le même ».
  etymons: [{ dictId: latin, headword: identitas, meaning: fait d'être le même }, { dictId: latin, headword: idem, meaning: le même }]
  synonyms: [individualité, personnalité]
  family: [identique, identifier, identitaire]
- headword: idiot
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Mot pas gentil pour parler de quelqu'un que l'on trouve bête.
    2: Personne qui manque d'intelligence ou qui agit sans réfléchir.
    3: Personne jugée dépourvue d'intelligence ou de bon sens.
    4: Personne tenue pour stupide ; le mot, blessant, s'atténue entre proches ou quand on se l'applique.
    5: Personne sans intelligence. Plus rude que « sot », qui vise le jugement, il peut pourtant évoquer une candeur étrangère à « imbécile », comme chez le prince Mychkine de Dostoïevski.
    6: Personne jugée stupide. Dans la psychiatrie du XIXe siècle, le terme, depuis abandonné, désignait un sujet atteint d'une déficience intellectuelle profonde et précoce, qu'Esquirol distinguait du dément.
    7: Sot, à l'origine simple particulier. Le grec opposait l'ἰδιώτης au magistrat et au spécialiste ; le profane est devenu l'ignorant en latin, puis l'être sans intelligence en français.
  childExample: Arrête de faire l'idiot avec tes grimaces et écoute la consigne.
  example: Celui que l'on prenait pour l'idiot du village avait tout compris.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Bête, qui n'a pas de sens." }
  plainEtymology: Vient d'un mot grec qui désignait une personne ordinaire, qui n'est pas spécialiste.
  etymology: Emprunté au latin idiota, « ignorant », du grec ἰδιώτης, « simple particulier », de ἴδιος, « propre, privé ».
  etymons: [{ dictId: latin, headword: idiota, meaning: ignorant }, { dictId: greek, headword: ἰδιώτης, meaning: simple particulier }]
  synonyms: [sot, imbécile, nigaud]
  family: [idiotie, idiotement]
  forms: [idiote]
- headword: ignorer
  partOfSpeech: verb
  minLevel: 2
  emoji: 🤷
  levels:
    1: Ne pas savoir une chose, comme le prénom d'un enfant que tu n'as jamais vu.
    2: Ne pas savoir, ne pas connaître.
    3: N'avoir pas connaissance d'un fait ou n'être pas instruit d'une matière.
    4: Être privé d'un savoir, faute d'information ou parce qu'on préfère ne pas l'acquérir.
    5: Ne pas savoir ; par extension, traiter comme inexistant. Marque l'absence de connaissance, quand « méconnaître » marque un jugement injuste ; « vous n'ignorez pas » signifie « vous savez bien ».
    6: Ne pas connaître. En droit, l'adage selon lequel nul n'est censé ignorer la loi interdit d'invoquer cette lacune pour échapper à un texte régulièrement publié.
    7: Ne pas savoir, état dont la conscience fait depuis Socrate le début de la sagesse. Le sens volontaire, « refuser de remarquer », est devenu le sens ordinaire de l'anglais to ignore.
  childExample: C'est une surprise, maman doit tout ignorer jusqu'à son anniversaire.
  example: Nul n'est censé ignorer la loi.
  otherSenses:
    - { minLevel: 2, text: "Faire comme si quelqu'un ou quelque chose n'existait pas." }
    - { minLevel: 3, text: "N'avoir jamais éprouvé un sentiment ou un état." }
  plainEtymology: Vient d'un mot latin qui veut dire « ne pas savoir ».
  etymology: Emprunté au latin ignorare, apparenté à ignarus, « qui ne sait pas ».
  etymons: [{ dictId: latin, headword: ignorare, meaning: ne pas savoir }]
  synonyms: [méconnaître]
  family: [ignorance, ignorant, ignare]
- headword: île
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏝️
  levels:
    1: Morceau de terre avec de l'eau tout autour.
    2: Terre entourée d'eau de tous les côtés.
    3: Étendue de terre, plus petite qu'un continent, émergeant d'une mer, d'un lac ou d'un fleuve.
    4: Terre que l'eau sépare du reste du monde, tour à tour refuge, paradis et prison.
    5: Terre cernée par les eaux, plus vaste que l'« îlot » et sans l'isthme de la « presqu'île ». Monde clos, elle offre son décor à l'utopie comme à la robinsonnade.
    6: En droit de la mer, étendue naturelle de terre qui reste découverte à marée haute ; elle ouvre droit à une zone économique exclusive, sauf s'il s'agit d'un rocher inhabitable.
    7: Terre entourée d'eau. Le latin insula désignait aussi l'immeuble bordé de rues, image que retrouve notre « îlot » urbain ; par l'italien, il a fourni « isoler ».
  childExample: Les pirates ont caché leur trésor sur une île au milieu de l'océan.
  example: Seul survivant du naufrage, Robinson vécut sur une île déserte.
  plainEtymology: Vient du latin « insula » ; on l'écrivait autrefois « isle ».
  etymology: Du latin insula, « île, pâté de maisons », par l'ancien français isle.
  etymons: [{ dictId: latin, headword: insula, meaning: île }]
  family: [îlot, presqu'île, insulaire, îlien]
- headword: image
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🖼️
  levels:
    1: Dessin ou photo que l'on regarde dans un livre ou sur un écran.
    2: Ce qui montre une personne ou une chose par le dessin, la photo ou le film.
    3: Représentation visuelle d'un être ou d'un objet.
    4: Représentation qui rend présente une chose absente par la ressemblance, au risque de passer pour elle.
    5: Représentation visible ou mentale ; en stylistique, comparaison ou métaphore. Elle ressemble à son objet, alors que le « signe » peut n'y renvoyer que par convention.
    6: En optique, figure formée par les rayons issus d'un objet après un miroir ou une lentille ; réelle, elle se recueille sur un écran, virtuelle, elle ne le peut pas.
    7: Représentation ressemblante. L'imago romaine était notamment le masque de cire de l'ancêtre ; la question de sa participation au modèle traverse le platonisme et la querelle byzantine de l'iconoclasme.
  childExample: Dans mon album, il y a une image en couleurs à côté de chaque mot.
  example: Le scandale a terni l'image de marque de l'entreprise.
  otherSenses:
    - { minLevel: 1, text: "Reflet dans un miroir ou dans l'eau." }
    - { minLevel: 3, text: "Idée que l'on se fait de quelqu'un ; réputation." }
    - { minLevel: 3, text: "Façon de parler qui évoque une chose par une autre, comme la métaphore." }
  plainEtymology: Vient d'un mot latin qui veut dire « portrait ».
  etymology: Emprunté au latin imago, « représentation, portrait », apparenté à imitari, « imiter ».
  etymons: [{ dictId: latin, headword: imago, meaning: représentation }]
  synonyms: [illustration, dessin, représentation]
  family: [imaginer, imagé, imagier, imagerie]
- headword: imaginer
  partOfSpeech: verb
  minLevel: 1
  emoji: 💭
  levels:
    1: Voir dans sa tête une chose qui n'est pas là, comme un dragon dans le jardin.
    2: Se représenter quelque chose dans son esprit.
    3: Former l'image mentale d'une chose absente, possible ou irréelle.
    4: Dépasser en pensée ce que l'on perçoit, pour rêver, prévoir ou créer.
    5: Se représenter ; par extension, inventer ou supposer. Plus libre que « se souvenir », lié au passé, il dénonce à la forme pronominale une croyance souvent illusoire.
    6: Se figurer sous une forme sensible. Descartes le distingue de concevoir par l'exemple du polygone à mille côtés, que l'entendement pense clairement sans qu'on puisse s'en faire une image distincte.
    7: Former des images en esprit. Tenue par les classiques pour une source d'erreur, cette activité devient créatrice avec le romantisme ; Bachelard y voit surtout le pouvoir de déformer les images reçues.
  childExample: Ferme les yeux et essaie d'imaginer un château dans les nuages.
  example: On a peine à imaginer ce qu'était la vie sans électricité.
  otherSenses:
    - { minLevel: 1, text: "Inventer, trouver une idée nouvelle." }
    - { minLevel: 2, text: "Supposer ; « s'imaginer », croire à tort." }
  plainEtymology: Vient du mot latin qui veut dire « image ».
  etymology: Emprunté au latin imaginari, « se figurer », dérivé de imago, « image ».
  etymons: [{ dictId: latin, headword: imaginari, meaning: se figurer }, { dictId: latin, headword: imago, meaning: image }]
  synonyms: [concevoir, envisager, rêver]
  childSynonyms: [rêver, inventer]
  family: [image, imagination, imaginaire, inimaginable]
- headword: impliquer
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Mêler quelqu'un à une histoire, par exemple dire qu'il a participé à une bêtise.
    2: Mêler quelqu'un à une affaire ou le faire participer à une action.
    3: Engager une personne dans une affaire, souvent fâcheuse ; la mettre en cause.
    4: Faire entrer quelqu'un dans une situation dont il devra partager la responsabilité ou les suites.
    5: Mêler à une affaire, sans affirmer la faute comme le fait « accuser ». D'une chose, contenir une conséquence nécessaire, là où « entraîner » dit une suite dans le temps.
    6: Engager nécessairement avec soi. En logique, une proposition en implique une autre s'il est exclu que la première soit vraie et la seconde fausse, sans qu'aucun lien causal soit requis.
    7: Engager dans, littéralement « envelopper dans ses plis ». Doublet savant d'« employer », le verbe a pris au tribunal le sens de compromettre et à l'école celui de contenir logiquement.
  childExample: C'est ta bêtise, n'essaie pas d'y impliquer ton petit frère !
  example: Ces documents pourraient impliquer un ministre dans le scandale.
  otherSenses:
    - { minLevel: 3, text: "Avoir pour conséquence ou pour condition nécessaire." }
    - { minLevel: 3, text: "« S'impliquer », consacrer beaucoup d'énergie à une activité." }
  plainEtymology: Vient d'un mot latin qui veut dire « plier dedans, envelopper ».
  etymology: Emprunté au latin implicare, « entortiller, envelopper », de plicare, « plier ».
  etymons: [{ dictId: latin, headword: implicare, meaning: envelopper }, { dictId: latin, headword: plicare, meaning: plier }]
  synonyms: [mêler, compromettre, engager]
  childSynonyms: [mêler]
  family: [implication, implicite]
- headword: importance
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qui fait qu'une chose compte beaucoup, comme ta santé ou tes amis.
    2: Grande valeur ou grand intérêt que l'on trouve à quelque chose.
    3: Caractère de ce qui compte par son rôle ou par ses conséquences.
    4: Poids d'une chose dans une situation, qui tient à ses effets autant qu'au regard porté sur elle.
    5: Caractère de ce qui tire à conséquence ; par extension, grandeur mesurable. Elle vaut pour le bien comme pour le mal, tandis que la « gravité » ne concerne que le fâcheux.
    6: Poids d'un élément dans un jugement. En audit comptable, l'importance relative d'une anomalie s'apprécie à sa capacité d'influencer les décisions de ceux qui lisent les comptes.
    7: Caractère de ce qui compte, nommé d'après l'italien. Appliqué au crédit social dans « homme d'importance », le mot en est venu à désigner aussi la vanité de qui s'en donne.
  childExample: Perdre ou gagner n'a pas d'importance, on joue pour s'amuser.
  example: Elle attache une grande importance à la ponctualité.
  otherSenses:
    - { minLevel: 3, text: "Grandeur d'une quantité, étendue d'un phénomène." }
    - { minLevel: 3, text: "Influence que donne une position sociale." }
  plainEtymology: Vient d'un mot italien de la même famille qu'« important ».
  etymology: Emprunté à l'italien importanza, qui remonte au latin importare, « apporter, causer ».
  etymons: [{ dictId: latin, headword: importare, meaning: apporter }]
  synonyms: [valeur, portée, poids, intérêt]
  family: [important, importer]
- headword: important
  partOfSpeech: adjective
  minLevel: 1
  emoji: ❗
  levels:
    1: Qui compte beaucoup et qu'il ne faut pas oublier, comme regarder avant de traverser.
    2: Qui a beaucoup d'intérêt ou de grandes conséquences.
    3: Qui joue un rôle considérable et mérite l'attention.
    4: Qui pèse sur la suite des choses, toujours relativement à un but ou à une personne.
    5: Qui tire à conséquence, sans être indispensable comme l'« essentiel » ni pressant comme l'« urgent ». Substantivé, il raille celui qui se donne des airs.
    6: Qui compte pour un objectif. En grammaire, cet adjectif évaluatif entraîne le subjonctif dans le tour impersonnel, car il apprécie un fait au lieu d'en affirmer la réalité.
    7: Qui importe, adjectif pris à l'italien. Son extension à la simple quantité, dans « une somme importante », longtemps blâmée, en a fait un substitut courant de « grand ».
  childExample: Il est très important de regarder des deux côtés avant de traverser.
  example: Le sommeil joue un rôle important dans la mémorisation.
  otherSenses:
    - { minLevel: 2, text: "Grand par la quantité ou la taille." }
    - { minLevel: 2, text: "Qui a du pouvoir, de l'influence." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Ce qui compte le plus." }
  plainEtymology: Vient d'un mot italien qui veut dire « qui compte ».
  etymology: Formé d'après l'italien importante, qui remonte au latin importare, « apporter, causer ».
  etymons: [{ dictId: latin, headword: importare, meaning: apporter }]
  synonyms: [essentiel, capital, majeur, considérable]
  childSynonyms: [sérieux]
  family: [importance, importer]
  forms: [importante]
- headword: importer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Faire venir des choses d'un autre pays pour les vendre, comme les bananes.
    2: Faire entrer dans un pays des produits achetés à l'étranger.
    3: Introduire sur le territoire national des marchandises d'origine étrangère.
    4: Se procurer au-dehors ce que l'on ne produit pas, ou pas à aussi bon compte, au prix d'une dépendance.
    5: Faire entrer des marchandises ; au figuré, une mode, un mot ou une idée. Le même échange se dit « exporter » du point de vue du pays vendeur.
    6: Acheter au reste du monde. Selon la théorie ricardienne de l'avantage comparatif, un pays gagne à importer même un bien qu'il produirait plus efficacement, s'il excelle davantage ailleurs.
    7: Introduire dans un pays. Le latin importare est entré deux fois en français, par l'italien au sens de « tirer à conséquence », puis, sous l'influence de l'anglais, au sens commercial.
  childExample: Le cacao ne pousse pas en Belgique, il faut l'importer d'autres pays.
  example: Faute de gisements, le pays doit importer tout son pétrole.
  otherSenses:
    - { minLevel: 2, text: "Compter beaucoup, avoir de l'intérêt pour quelqu'un." }
    - { minLevel: 1, text: "« N'importe qui, n'importe quoi », une personne ou une chose prise au hasard." }
    - { minLevel: 3, text: "Faire entrer dans un logiciel des données venues d'ailleurs." }
  plainEtymology: Vient d'un mot latin qui veut dire « porter à l'intérieur ».
  etymology: Du latin importare, « porter dans », de portare, « porter ». Le sens de « compter » est venu par l'italien.
  etymons: [{ dictId: latin, headword: importare, meaning: porter dans }, { dictId: latin, headword: portare, meaning: porter }]
  synonyms: [introduire]
  family: [importation, importateur, exporter, porter]
- headword: impossible
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Que personne ne peut faire, comme toucher la Lune avec la main.
    2: Qui ne peut pas se faire ou ne peut pas arriver.
    3: Qui ne peut exister, se produire ou être réalisé.
    4: Qui excède les moyens dont on dispose ou contredit l'ordre des choses ; souvent dit par découragement.
    5: Qui ne peut être ; par hyperbole, très difficile ou insupportable. Il exclut ce qu'« improbable » laisse ouvert, et constate une limite là où « interdit » pose une règle.
    6: Qui ne peut être vrai. En logique modale, qualifie une proposition dont la négation est nécessaire, c'est-à-dire qui n'est vérifiée dans aucun des mondes possibles accessibles.
    7: Qui ne peut être. La scolastique séparait ce qui dépasse la nature, accessible au miracle, du contradictoire, hors de toute puissance ; le droit romain a légué l'idée que nul n'y est tenu.
  childExample: Il est impossible de compter tous les grains de sable de la plage.
  example: Diviser un nombre par zéro est mathématiquement impossible.
  otherSenses:
    - { minLevel: 2, text: "Très pénible, insupportable." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "« Faire l'impossible », faire tout ce que l'on peut, et même davantage." }
  plainEtymology: Est formé de « possible » et de « im- », qui dit le contraire.
  etymology: Emprunté au latin impossibilis, négation de possibilis, de posse, « pouvoir ».
  etymons: [{ dictId: latin, headword: impossibilis, meaning: impossible }, { dictId: latin, headword: posse, meaning: pouvoir }]
  synonyms: [irréalisable, infaisable, impraticable]
  childSynonyms: [infaisable]
  family: [possible, impossibilité, possibilité]
- headword: impression
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce que tu crois sentir sans en être sûr, comme voler quand tu fais de la balançoire.
    2: Effet qu'une personne ou une chose produit sur nous.
    3: Sentiment ou opinion qui naît d'un premier contact, avant toute réflexion.
    4: Trace, vive ou confuse, qu'une expérience laisse dans la sensibilité, et qui peut être trompeuse.
    5: Effet ressenti, par métaphore de l'empreinte matérielle. Plus globale que la « sensation », attachée à un organe, elle est moins assurée que le « jugement ».
    6: Donnée immédiate de la sensibilité. Dans l'empirisme de Hume, perception vive, sensation ou passion, dont les idées ne sont que des copies affaiblies.
    7: Marque laissée par une pression, sur le papier comme sur l'âme, comparée depuis l'Antiquité à une cire. Un titre de Monet, raillé en 1874, en fit le nom d'une révolution picturale.
  childExample: Sur la balançoire, j'ai l'impression de voler.
  example: La candidate a fait très bonne impression sur le jury.
  otherSenses:
    - { minLevel: 2, text: "Action de reproduire un texte ou un dessin sur du papier ou du tissu." }
  plainEtymology: Vient d'un mot latin qui désignait la marque laissée en appuyant.
  etymology: Emprunté au latin impressio, « action d'appuyer, empreinte », de imprimere, « presser sur ».
  etymons: [{ dictId: latin, headword: impressio, meaning: empreinte }, { dictId: latin, headword: imprimere, meaning: presser sur }]
  synonyms: [sensation, sentiment, effet]
  family: [impressionner, impressionnant, imprimer, impressionnisme]
- headword: incroyable
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🤯
  levels:
    1: Si étonnant qu'on a du mal à penser que c'est vrai, comme un chien qui fait du vélo.
    2: Qui est très difficile ou impossible à croire.
    3: Qui paraît trop extraordinaire pour être tenu pour vrai.
    4: Qui défie la vraisemblance, et provoque la stupeur, l'admiration ou l'indignation.
    5: Difficile à croire ; par hyperbole, hors du commun. Il se dit volontiers de faits avérés, tandis que « peu crédible » exprime un doute véritable.
    6: Qui passe la croyance. En poétique classique, un fait incroyable, même attesté par l'histoire, doit être écarté de la scène, le vraisemblable l'emportant sur le vrai.
    7: Qu'on ne peut croire, puis simple exclamation mondaine. Sous le Directoire, le mot a nommé de jeunes élégants à la mise extravagante, qui passaient pour le répéter sans prononcer le r.
  childExample: C'est incroyable mais vrai, ce perroquet sait compter !
  example: Par un incroyable hasard, les deux voisins se sont croisés à Tokyo.
  otherSenses:
    - { minLevel: 2, text: "Très grand, hors du commun." }
  plainEtymology: Est formé sur le verbe « croire », avec « in- » qui dit le contraire.
  etymology: Formé de in- et de croyable, sur le modèle du latin incredibilis, de credere, « croire ».
  etymons: [{ dictId: latin, headword: incredibilis, meaning: incroyable }, { dictId: latin, headword: credere, meaning: croire }]
  synonyms: [invraisemblable, inimaginable, inouï, stupéfiant]
  childSynonyms: [étonnant, extraordinaire]
  family: [croire, croyable, incroyablement]
- headword: indiquer
  partOfSpeech: verb
  minLevel: 1
  emoji: 👉
  levels:
    1: Montrer où est une chose, avec le doigt ou avec une flèche.
    2: Montrer ou faire connaître quelque chose de façon précise.
    3: Désigner par un geste, un signe ou un renseignement.
    4: Orienter l'attention vers une chose, en donnant juste ce qu'il faut pour la trouver.
    5: Faire connaître par un signe ; d'une chose, révéler. On peut indiquer ce qui est hors de vue, alors que « montrer » met sous les yeux et que « prouver » établit.
    6: Signaler. En médecine, un traitement est dit indiqué lorsque l'état du patient en justifie l'emploi, et contre-indiqué lorsqu'une circonstance le rend dangereux.
    7: Désigner, du latin index, qui nommait le dénonciateur comme le doigt. La racine, commune avec dicere, rappelle que dire fut d'abord montrer ; la valeur policière survit dans « indicateur ».
  childExample: Les aiguilles de la montre servent à indiquer l'heure.
  example: Pourriez-vous m'indiquer le chemin de la gare ?
  otherSenses:
    - { minLevel: 3, text: "Être le signe de quelque chose, le révéler." }
  plainEtymology: Vient d'un mot latin de la famille d'« index », le doigt qui montre.
  etymology: Emprunté au latin indicare, « signaler, dénoncer », de la famille de index, « celui qui montre ».
  etymons: [{ dictId: latin, headword: indicare, meaning: signaler }, { dictId: latin, headword: index, meaning: celui qui montre }]
  synonyms: [montrer, désigner, signaler]
  family: [indication, indicateur, indicatif, indice]
- headword: infirmier
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧑‍⚕️
  levels:
    1: Personne qui soigne les malades, fait les piqûres et change les pansements.
    2: Personne dont le métier est de donner des soins aux malades, en lien avec le médecin.
    3: Professionnel de santé diplômé qui dispense les soins et surveille l'état des patients.
    4: Soignant présent au quotidien auprès du malade, dont le travail unit gestes techniques et accompagnement.
    5: Professionnel des soins, distinct du médecin, qui établit le diagnostic médical, et de l'« aide-soignant », chargé surtout de l'hygiène et du confort. Le féminin sert souvent de forme générique.
    6: Soignant diplômé d'État. Le droit français de la santé distingue les actes qu'il accomplit sur prescription de son rôle propre, dans lequel il prend l'initiative des soins.
    7: D'abord religieux chargé des malades d'un monastère, quand « infirme » signifiait « malade ». La fonction se laïcise et devient une profession à partir du XIXe siècle, notamment sous l'impulsion de Florence Nightingale.
  childExample: Après la visite du médecin, l'infirmier vient changer mon pansement.
  example: Un infirmier libéral passe chaque matin lui faire sa piqûre.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui concerne les soins donnés par ces professionnels." }
  plainEtymology: Vient d'un mot latin qui veut dire « faible, malade ».
  etymology: Réfection de l'ancien français enfermier, qui remonte au latin infirmus, « faible, malade ».
  etymons: [{ dictId: latin, headword: infirmus, meaning: faible }]
  synonyms: [soignant]
  family: [infirmerie, infirme, infirmité]
  forms: [infirmière]
- headword: information
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ℹ️
  levels:
    1: Chose que l'on t'apprend ou que tu lis, comme l'heure de départ du train.
    2: Renseignement sur une personne, une chose ou un événement.
    3: Élément de connaissance que l'on communique ; action de le faire connaître.
    4: Fait porté à la connaissance de quelqu'un, dont la valeur dépend de la fiabilité de sa source.
    5: Renseignement transmis. Vérifiable, à la différence de la « rumeur », elle se distingue de la « donnée », encore brute, et du « savoir », qui l'organise.
    6: Contenu d'un message. Dans la théorie de Shannon, grandeur mesurée en bits, indépendante du sens, d'autant plus élevée que l'événement annoncé était moins probable.
    7: Renseignement, d'un mot latin évoquant la mise en forme. D'abord enquête judiciaire en français, le terme passe à la presse, puis à la cybernétique et à la génétique, où reparaît l'idée d'organisation.
  childExample: Il manque une information sur ton invitation, l'heure de la fête.
  example: Le journaliste a vérifié l'information auprès de deux sources.
  otherSenses:
    - { minLevel: 1, text: "Au pluriel, nouvelles données à la radio ou à la télévision." }
    - { minLevel: 5, text: "En procédure pénale, enquête conduite par un juge d'instruction." }
  plainEtymology: Vient d'un verbe latin qui veut dire « donner une forme ».
  etymology: Emprunté au latin informatio, « esquisse, idée », de informare, « façonner, instruire ».
  etymons: [{ dictId: latin, headword: informatio, meaning: esquisse }, { dictId: latin, headword: informare, meaning: façonner }]
  synonyms: [renseignement, nouvelle, indication]
  family: [informer, informateur, informatique, désinformation]
- headword: informer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Dire à quelqu'un une chose qu'il doit savoir, comme la date d'une sortie.
    2: Mettre quelqu'un au courant de quelque chose.
    3: Porter un fait à la connaissance d'une personne ou du public.
    4: Communiquer des faits de manière en principe neutre, pour permettre à chacun de juger ou d'agir.
    5: Mettre au courant. Plus officiel qu'« apprendre », il ne comporte pas la mise en garde d'« avertir » et, contrairement à « renseigner », ne suppose aucune demande.
    6: Donner connaissance. En droit médical, le praticien doit informer le patient des risques fréquents ou graves normalement prévisibles, condition d'un consentement libre et éclairé.
    7: Instruire, proprement « donner forme ». La scolastique dit en ce sens que l'âme informe le corps ; de l'esprit façonné par l'enseignement, on est passé à la simple transmission d'une nouvelle.
  childExample: La maîtresse écrit un mot pour informer les parents de la date du spectacle.
  example: Nous avons le regret de vous informer que votre vol est annulé.
  otherSenses:
    - { minLevel: 2, text: "« S'informer », chercher à savoir, se renseigner." }
  plainEtymology: Vient d'un mot latin qui veut dire « former, instruire ».
  etymology: Du latin informare, « façonner, instruire », dérivé de forma, « forme ».
  etymons: [{ dictId: latin, headword: informare, meaning: façonner }, { dictId: latin, headword: forma, meaning: forme }]
  synonyms: [renseigner, avertir, prévenir, aviser]
  family: [information, informateur, informatif, désinformer]
- headword: innocent
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😇
  levels:
    1: Qui n'a pas fait la bêtise dont on l'accuse.
    2: Qui n'a rien fait de mal, qui n'est pas coupable.
    3: Qui n'a pas commis la faute ou l'infraction qu'on lui reproche.
    4: Exempt de faute, si bien que le soupçon ou le malheur qui le frappe paraît une injustice.
    5: Qui n'a pas fait le mal ou qui l'ignore, d'où le sens de « naïf ». Il décrit une réalité, tandis qu'« acquitté » ne rapporte qu'une décision de justice.
    6: Non coupable. En procédure pénale, toute personne est présumée telle tant que sa culpabilité n'est pas établie ; la preuve incombe à l'accusation et le doute profite à l'accusé.
    7: Sans faute, littéralement « qui ne nuit pas ». Le christianisme y a joint la pureté de l'enfance ; comme pour « benêt » ou « candide », l'éloge a ensuite glissé vers la niaiserie.
  childExample: Ce n'est pas moi qui ai cassé le vase, je suis innocent !
  example: Tout accusé est présumé innocent jusqu'à sa condamnation.
  otherSenses:
    - { minLevel: 2, text: "Pur et naïf, qui ignore le mal." }
    - { minLevel: 3, text: "Fait ou dit sans mauvaise intention." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Personne qui n'est pas coupable." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui ne fait pas de mal ».
  etymology: Emprunté au latin innocens, formé du préfixe négatif in- et de nocere, « nuire ».
  etymons: [{ dictId: latin, headword: innocens, meaning: inoffensif }, { dictId: latin, headword: nocere, meaning: nuire }]
  synonyms: [irréprochable]
  family: [innocence, innocenter, innocemment]
  forms: [innocente]
- headword: inquiet
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😟
  levels:
    1: Qui a peur qu'une mauvaise chose arrive, comme quand ton chat ne rentre pas.
    2: Qui se fait du souci.
    3: Troublé par la crainte d'un danger ou par l'incertitude.
    4: Que l'attente d'un mal possible empêche de trouver le repos, par circonstance ou par tempérament.
    5: Agité par l'appréhension. Moins fort qu'« anxieux » et « angoissé », qui engagent le corps, il suppose une incertitude que « soucieux » n'implique pas.
    6: Qui ne trouve pas le repos. Dans la spiritualité d'Augustin, dont Pascal hérite, le cœur humain demeure tel aussi longtemps qu'il ne se repose pas en Dieu.
    7: Soucieux, d'abord « remuant », négation du latin quietus, qui a donné « coi ». La langue classique y entendait l'incapacité à se satisfaire de son état ; la crainte l'a emporté ensuite.
  childExample: Papa est inquiet, car il fait nuit et ma sœur n'est pas rentrée.
  example: Sans nouvelles des alpinistes, le guide se dit très inquiet pour leur vie.
  plainEtymology: Vient d'un mot latin qui veut dire « pas tranquille ».
  etymology: Emprunté au latin inquietus, « agité », négation de quietus, « tranquille ».
  etymons: [{ dictId: latin, headword: inquietus, meaning: agité }, { dictId: latin, headword: quietus, meaning: tranquille }]
  synonyms: [soucieux, anxieux, préoccupé]
  family: [inquiéter, inquiétude, inquiétant, quiétude]
  forms: [inquiète]
- headword: inquiéter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire un peu peur à quelqu'un, comme à tes parents quand tu rentres en retard.
    2: Donner du souci à quelqu'un.
    3: Troubler la tranquillité de quelqu'un en lui faisant craindre un mal.
    4: Éveiller une crainte sourde, d'autant plus tenace que son objet reste incertain.
    5: Causer de l'appréhension. Agit dans la durée, alors qu'« alarmer » signale un danger pressant et qu'« effrayer » provoque une peur immédiate.
    6: Troubler dans sa tranquillité. Dans la langue juridique, c'est poursuivre ou tracasser quelqu'un ; la Déclaration de 1789 pose ainsi que nul ne doit être inquiété pour ses opinions.
    7: Rendre soucieux, d'abord « ôter le repos », harceler un ennemi ou un possesseur. Le trouble s'est intériorisé, mais le sport garde l'ancien emploi quand une équipe menace son adversaire.
  childExample: Rentre à l'heure, sinon maman va s'inquiéter.
  example: Cette fièvre est bénigne, il n'y a pas lieu de s'inquiéter.
  otherSenses:
    - { minLevel: 1, text: "« S'inquiéter », se faire du souci." }
    - { minLevel: 4, text: "Causer des ennuis à quelqu'un, en parlant de la police, de la justice ou d'un adversaire." }
  plainEtymology: Vient d'un mot latin qui veut dire « empêcher d'être tranquille ».
  etymology: Emprunté au latin inquietare, « troubler, agiter », de la famille de quies, « repos ».
  etymons: [{ dictId: latin, headword: inquietare, meaning: troubler }, { dictId: latin, headword: quies, meaning: repos }]
  synonyms: [préoccuper, tracasser, alarmer, tourmenter]
  childSynonyms: [tracasser]
  family: [inquiet, inquiétude, inquiétant]
- headword: insister
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Demander encore et encore, même quand on t'a déjà dit non.
    2: Répéter une demande ou une idée pour être écouté.
    3: Persévérer dans une demande ; s'arrêter avec force sur un point.
    4: Revenir à la charge pour convaincre ou obtenir, au risque de devenir importun.
    5: Appuyer sur une demande ou sur une idée. Il vise à agir sur autrui, tandis que « persister » décrit la constance du sujet et « s'obstiner » son entêtement.
    6: Mettre en relief. En linguistique, le français dispose pour cela de la phrase clivée, du détachement et d'un accent expressif, qui frappe souvent la première syllabe du mot.
    7: Appuyer avec persévérance, littéralement « se tenir sur ». Le verbe appartient à la série des composés de sistere, où « résister », « persister » et « se désister » déclinent des postures de la volonté.
  childExample: J'ai dit non trois fois, ce n'est pas la peine d'insister.
  example: Je tiens à insister sur ce point, car il est capital.
  otherSenses:
    - { minLevel: 2, text: "Continuer un effort malgré un premier échec." }
  plainEtymology: Vient d'un mot latin qui veut dire « s'appuyer sur ».
  etymology: Emprunté au latin insistere, « se poser sur, s'attacher à », de sistere, « se tenir ».
  etymons: [{ dictId: latin, headword: insistere, meaning: se poser sur }]
  synonyms: [persister, persévérer, appuyer]
  childSynonyms: [répéter]
  family: [insistance, insistant]
- headword: inspecteur
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🕵️
  levels:
    1: Personne qui vient vérifier que tout est bien fait, par exemple dans une école.
    2: Personne dont le métier est de contrôler le travail des autres ou le respect des règles.
    3: Agent chargé de surveiller le fonctionnement d'un service et l'application des règlements.
    4: Représentant d'une autorité, qui vient constater sur place et dont le rapport est souvent redouté.
    5: Agent de contrôle ou d'enquête. Dans l'administration, il se place au-dessus du « contrôleur » ; dans la police française, le titre a cédé à celui de lieutenant, mais survit dans la fiction.
    6: Agent investi d'un pouvoir de contrôle. En droit social, celui du travail entre sans préavis dans les entreprises et dresse procès-verbal, avec une indépendance garantie par une convention internationale.
    7: Celui qui contrôle, littéralement « qui regarde dedans ». Le titre se multiplie avec l'État administratif, des manufactures de Colbert à l'instruction publique, comme regard itinérant du pouvoir central.
  childExample: Un inspecteur est venu dans la classe pour observer le travail du maître.
  example: L'inspecteur du travail a relevé plusieurs infractions sur le chantier.
  otherSenses:
    - { minLevel: 1, text: "Policier sans uniforme qui mène des enquêtes." }
  plainEtymology: Vient d'un verbe latin qui veut dire « regarder dedans ».
  etymology: Emprunté au latin inspector, « observateur », de inspicere, « regarder dans, examiner ».
  etymons: [{ dictId: latin, headword: inspector, meaning: observateur }, { dictId: latin, headword: inspicere, meaning: examiner }]
  synonyms: [contrôleur, vérificateur]
  family: [inspecter, inspection]
  forms: [inspectrice]
- headword: installer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre une chose à sa place pour pouvoir s'en servir, comme une balançoire dans le jardin.
    2: Mettre en place un objet ou un appareil pour qu'il soit prêt à servir.
    3: Disposer une chose ou établir une personne dans un lieu, de façon durable.
    4: Donner une place stable à quelqu'un ou à quelque chose, avec les aménagements nécessaires.
    5: Mettre en place et en état de servir, ce qui dépasse « poser ». Au pronominal, se fixer ; au figuré, d'un silence ou d'un doute, prendre durablement possession des lieux.
    6: Rendre opérationnel. En informatique, c'est copier les fichiers d'un logiciel sur une machine, y joindre ses dépendances et le configurer pour qu'il puisse s'exécuter.
    7: Mettre en place, d'abord asseoir un dignitaire d'Église dans sa stalle. Le rite d'investiture, conservé pour les magistrats, s'est étendu au logement des personnes, puis à la pose des choses.
  childExample: Papa va installer une balançoire au fond du jardin.
  example: Il faut télécharger la mise à jour, puis l'installer sur l'ordinateur.
  otherSenses:
    - { minLevel: 1, text: "« S'installer », prendre place confortablement ou aller vivre quelque part." }
    - { minLevel: 2, text: "Mettre un programme sur un ordinateur ou un téléphone." }
    - { minLevel: 4, text: "Établir officiellement quelqu'un dans ses fonctions." }
  plainEtymology: Vient d'un mot du Moyen Âge qui voulait dire « faire asseoir à sa place dans l'église ».
  etymology: Emprunté au latin médiéval installare, « mettre dans sa stalle », de stallum, « stalle », d'origine germanique.
  etymons: [{ dictId: latin, headword: installare, meaning: mettre dans sa stalle }]
  synonyms: [placer, poser, établir, disposer]
  family: [installation, installateur, réinstaller, désinstaller]
- headword: instant
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Tout petit moment, le temps de fermer et de rouvrir les yeux.
    2: Moment très court.
    3: Très petite portion de temps, à peine perceptible.
    4: Parcelle de temps aussitôt évanouie, que son intensité peut pourtant rendre inoubliable.
    5: Durée minimale. Plus bref que le « moment », qui peut se prolonger, il s'oppose à la « durée » comme le point à la ligne.
    6: Point du temps. En cinématique, il est repéré par une date et n'a aucune étendue ; la vitesse s'y définit comme la limite de vitesses moyennes sur des intervalles toujours plus courts.
    7: Moment très bref, tiré d'un participe latin signifiant « qui presse, imminent ». Simple limite entre passé et avenir pour Aristote, il devient chez Bachelard, contre Bergson, la seule réalité du temps.
  childExample: Attends-moi un instant, j'en ai pour deux secondes.
  example: Vous le manquez de peu, il vient de sortir à l'instant.
  otherSenses:
    - { minLevel: 1, text: "« Pour l'instant », pour le moment." }
    - { partOfSpeech: adjective, register: formal, minLevel: 5, text: "Pressant, en parlant d'une prière ou d'une demande." }
  plainEtymology: Vient d'un mot latin qui veut dire « tout proche ».
  etymology: Emprunté au latin instans, « présent, imminent », participe de instare, « serrer de près ».
  etymons: [{ dictId: latin, headword: instans, meaning: imminent }, { dictId: latin, headword: instare, meaning: serrer de près }]
  synonyms: [moment, seconde, minute]
  family: [instantané, instantanément, instamment]
- headword: intelligent
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🧠
  levels:
    1: Qui comprend vite et trouve de bonnes idées pour résoudre un problème.
    2: Qui comprend, apprend et réfléchit facilement.
    3: Doué de la faculté de comprendre, de raisonner et de s'adapter.
    4: Qui saisit les rapports entre les choses et juge avec discernement, quelle que soit son instruction.
    5: Qui comprend bien ; d'un acte, judicieux. Désigne une aptitude, alors que « savant » dit un acquis et « malin » une adresse tournée vers l'avantage immédiat.
    6: Capable de conduites adaptées. En informatique, un agent est dit tel s'il perçoit son environnement et choisit ses actions en fonction d'un but, sans qu'on lui suppose une conscience.
    7: Qui comprend, d'un verbe latin signifiant « choisir entre ». Il distinguait les êtres pensants des autres ; il a ensuite classé les individus par degrés, avant de qualifier des objets automatisés.
  childExample: Le dauphin est un animal très intelligent, il comprend et apprend vite.
  example: Il est trop intelligent pour ne pas voir la faille de ce raisonnement.
  otherSenses:
    - { minLevel: 3, text: "Se dit d'un appareil qui adapte seul son fonctionnement." }
  plainEtymology: Vient d'un verbe latin qui veut dire « comprendre ».
  etymology: Emprunté au latin intellegens, participe de intellegere, « discerner, comprendre », de inter et legere, « choisir ».
  etymons: [{ dictId: latin, headword: intellegens, meaning: qui comprend }, { dictId: latin, headword: intellegere, meaning: comprendre }]
  synonyms: [perspicace, astucieux, brillant]
  childSynonyms: [malin, futé]
  family: [intelligence, intelligemment, intelligible, inintelligent]
  forms: [intelligente]
- headword: intention
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce que tu as décidé de faire, dans ta tête, avant de le faire vraiment.
    2: Ce que l'on a le projet de faire.
    3: Disposition d'esprit par laquelle on se propose un but.
    4: Visée intérieure d'un acte, d'après laquelle on peut le juger indépendamment de son résultat.
    5: Volonté tournée vers un but. Plus ferme que la « velléité », elle est moins élaborée que le « projet », qui prévoit déjà ses moyens.
    6: Volonté d'accomplir un acte. En droit pénal français, elle forme l'élément moral de l'infraction, toujours requis pour un crime, et sépare le meurtre de l'homicide involontaire.
    7: Dessein, proprement « tension vers ». Abélard y place toute la valeur morale de l'acte ; la scolastique nomme aussi de ce mot la visée de la connaissance, d'où l'intentionnalité de Brentano.
  childExample: Pardon, je n'avais pas l'intention de te faire mal.
  example: Le cadeau est modeste, mais c'est l'intention qui compte.
  otherSenses:
    - { minLevel: 3, text: "« À l'intention de », spécialement pour quelqu'un." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tendre vers ».
  etymology: Emprunté au latin intentio, « tension, effort vers un but », de intendere, « tendre vers ».
  etymons: [{ dictId: latin, headword: intentio, meaning: tension }, { dictId: latin, headword: intendere, meaning: tendre vers }]
  synonyms: [dessein, projet, but, volonté]
  childSynonyms: [projet, but]
  family: [intentionnel, intentionnellement, malintentionné]
- headword: interdire
  partOfSpeech: verb
  minLevel: 1
  emoji: 🚫
  levels:
    1: Dire à quelqu'un qu'il n'a pas le droit de faire une chose.
    2: Ne pas permettre quelque chose.
    3: Défendre une action en vertu d'une autorité ou d'une règle.
    4: Soustraire un acte à la liberté de quelqu'un, sous peine de sanction, sans le rendre pour autant irréalisable.
    5: Défendre avec autorité ; d'une circonstance, rendre impossible. Il oppose une parole là où « empêcher » oppose un obstacle ; « prohiber » se réserve à la loi.
    6: Prescrire de ne pas faire. En droit administratif, l'autorité de police ne peut interdire une activité que si la mesure est nécessaire et proportionnée à la menace pour l'ordre public.
    7: Défendre, littéralement « dire entre », comme le préteur romain interposait sa sentence. De la sanction ecclésiastique qui suspendait un prêtre vient l'idée de paralysie, conservée dans « rester interdit ».
  childExample: La mer est trop agitée, le maître-nageur va interdire la baignade.
  example: Craignant des violences, le préfet a décidé d'interdire la manifestation.
  otherSenses:
    - { minLevel: 3, text: "Rendre impossible, en parlant d'une circonstance." }
  plainEtymology: Vient d'un mot latin formé de « entre » et de « dire ».
  etymology: Emprunté au latin interdicere, « défendre par un arrêt », de inter, « entre », et dicere, « dire ».
  etymons: [{ dictId: latin, headword: interdicere, meaning: défendre }, { dictId: latin, headword: dicere, meaning: dire }]
  synonyms: [défendre, prohiber, proscrire]
  childSynonyms: [défendre]
  family: [interdiction, interdit, dire]
- headword: intéressant
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui donne envie d'écouter, de regarder ou d'en savoir plus.
    2: Qui retient l'attention et n'ennuie pas.
    3: Qui éveille la curiosité et mérite qu'on s'y arrête.
    4: Digne d'attention ; éloge mesuré, qui sert parfois à ne pas dire qu'une chose est belle ou vraie.
    5: Qui retient l'esprit ; en affaires, avantageux. Il laisse au jugement une distance que « passionnant » et « captivant » abolissent.
    6: Qui stimule la réflexion. En esthétique, Friedrich Schlegel en fait la catégorie propre à la poésie moderne, éprise de singularité, par opposition à la beauté objective des Grecs.
    7: Qui retient l'attention. Au XVIIIe siècle, l'adjectif signifiait surtout « touchant » et se disait d'une héroïne malheureuse ; il est passé du cœur à l'intellect, puis au porte-monnaie.
  childExample: Ce livre sur les volcans est si intéressant que je veux en savoir plus.
  example: Il serait intéressant de comparer ces deux témoignages.
  otherSenses:
    - { minLevel: 2, text: "Avantageux, qui fait gagner ou économiser de l'argent." }
    - { partOfSpeech: noun, gender: masculine, register: familiar, minLevel: 2, text: "« Faire l'intéressant », chercher à se faire remarquer." }
  plainEtymology: Vient du verbe « intéresser ».
  etymology: Participe présent d'intéresser, formé sur le latin interesse, « être parmi, importer ».
  etymons: [{ dictId: latin, headword: interesse, meaning: être parmi }]
  synonyms: [captivant, passionnant, instructif]
  family: [intéresser, intérêt, inintéressant]
  forms: [intéressante]
- headword: intéresser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Donner à quelqu'un l'envie d'écouter et d'en apprendre plus.
    2: Retenir l'attention de quelqu'un, éveiller sa curiosité.
    3: Susciter chez quelqu'un une attention favorable et soutenue.
    4: Amener quelqu'un à se sentir concerné, au point qu'il prête de lui-même son attention.
    5: Retenir l'esprit, ce qui n'est pas forcément « plaire » ni « amuser ». Dans la langue administrative ou médicale, il équivaut simplement à « concerner ».
    6: Faire prendre part. En gestion, intéresser les salariés consiste à leur verser une prime collective liée aux résultats, afin de rapprocher leurs objectifs de ceux de l'entreprise.
    7: Retenir l'attention, après avoir signifié « léser », puis « engager dans une affaire » et « émouvoir ». Le participe « intéressé » hésite encore entre la curiosité et le calcul.
  childExample: Toi qui aimes les dinosaures, ce musée va t'intéresser.
  example: Elle a commencé à s'intéresser à l'astronomie dès l'enfance.
  otherSenses:
    - { minLevel: 1, text: "« S'intéresser à », avoir envie de mieux connaître." }
    - { minLevel: 3, text: "Concerner, avoir de l'importance pour." }
    - { minLevel: 4, text: "Associer quelqu'un aux bénéfices d'une affaire." }
  plainEtymology: Vient d'un mot latin qui veut dire « être parmi, participer ».
  etymology: Formé sur le latin interesse, « être parmi, prendre part, importer ».
  etymons: [{ dictId: latin, headword: interesse, meaning: être parmi }]
  synonyms: [captiver, passionner, attirer]
  family: [intérêt, intéressant, désintéressé, intéressement]
- headword: intérêt
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Envie de bien écouter et d'en savoir plus sur une chose qui te plaît.
    2: Attention et curiosité que l'on porte à quelqu'un ou à quelque chose.
    3: Attention suscitée par ce que l'on juge important ; qualité de ce qui la suscite.
    4: Attachement à ce qui nous touche, qu'il naisse de la curiosité, de la sympathie ou de l'espoir d'un avantage.
    5: Attention portée à une chose, ou avantage qu'on y trouve. Plus durable que la « curiosité », il est généreux quand on le témoigne, égoïste quand on agit par lui.
    6: Ce qui importe à quelqu'un. En procédure civile, l'intérêt à agir est l'avantage que le demandeur peut retirer du procès ; il doit être légitime, né et actuel.
    7: Ce qui importe, d'un verbe latin substantivé. D'abord dommage et dédommagement, il devient loyer de l'argent, ressort de l'amour-propre chez les moralistes, et enfin attention que l'on accorde.
  childExample: Les enfants écoutent le guide avec beaucoup d'intérêt et posent mille questions.
  example: La banque lui accorde un prêt à un faible taux d'intérêt.
  otherSenses:
    - { minLevel: 2, text: "Ce qui est utile ou avantageux pour quelqu'un." }
    - { minLevel: 3, text: "Somme que l'emprunteur paie au prêteur en plus de l'argent prêté." }
    - { minLevel: 3, text: "Recherche égoïste de son avantage personnel." }
  plainEtymology: Vient d'un mot latin qui veut dire « cela compte ».
  etymology: Du latin interest, « il importe », forme du verbe interesse prise comme nom.
  etymons: [{ dictId: latin, headword: interesse, meaning: importer }]
  synonyms: [attention, curiosité, attrait]
  family: [intéresser, intéressant, désintérêt]
- headword: intérieur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le dedans d'une chose, ce que tu vois quand tu ouvres une boîte.
    2: Partie qui se trouve dans une chose ou dans un bâtiment.
    3: Espace compris entre les limites d'un objet, d'un lieu ou d'un corps.
    4: Espace du dedans, abrité des regards, qui évoque la protection et l'intimité.
    5: Le dedans ; spécialement, le logis aménagé ou la partie d'un pays éloignée des côtes. Il couvre tout l'espace enclos, dont le « centre » n'est qu'un point.
    6: Le dedans, frontière exclue. En topologie, plus grand ouvert contenu dans une partie donnée, formé des points dont celle-ci est un voisinage.
    7: Le dedans, d'un comparatif latin signifiant « plus en dedans », dont « intime » est le superlatif. Le mot a désigné le secret de l'âme avant le foyer, autre refuge de la vie privée.
  childExample: Ouvre la boîte pour voir ce qu'il y a à l'intérieur.
  example: La porte était verrouillée de l'intérieur.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui est situé dedans." }
    - { minLevel: 3, text: "Logement, considéré dans son aménagement." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui concerne un pays lui-même, et non ses relations avec l'étranger." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui se passe dans l'esprit." }
  plainEtymology: Vient d'un mot latin qui veut dire « plus en dedans ».
  etymology: Emprunté au latin interior, « plus en dedans », comparatif de la famille de inter, « entre ».
  etymons: [{ dictId: latin, headword: interior, meaning: plus en dedans }]
  synonyms: [dedans]
  family: [intérieurement, intérioriser, intériorité]
  forms: [intérieure]
- headword: interroger
  partOfSpeech: verb
  minLevel: 1
  emoji: ❓
  levels:
    1: Poser des questions à quelqu'un, comme la maîtresse à un élève.
    2: Poser des questions à une personne pour obtenir des réponses.
    3: Questionner quelqu'un pour s'informer ou vérifier ses connaissances.
    4: Soumettre quelqu'un à des questions, souvent avec une autorité qui l'oblige à répondre.
    5: Questionner ; au figuré, scruter le ciel, le passé ou sa conscience. Il a pour objet celui qui doit répondre, alors que « demander » a pour objet ce qu'on veut savoir.
    6: Solliciter une réponse. En informatique, c'est adresser à une base de données une requête qui en extrait les enregistrements satisfaisant certains critères, sans les modifier.
    7: Questionner, terme déjà judiciaire en latin. De l'accusé et de l'élève, il est passé à la nature, que le savant fait parler, puis aux notions, au sens récent de « mettre en question ».
  childExample: Lève le doigt si tu sais la réponse, le maître va t'interroger.
  example: Les enquêteurs vont interroger le suspect sur son emploi du temps.
  otherSenses:
    - { minLevel: 2, text: "« S'interroger », se poser des questions." }
    - { minLevel: 3, text: "Examiner ou consulter une chose pour y trouver une réponse." }
  plainEtymology: Vient d'un mot latin qui veut dire « demander ».
  etymology: Emprunté au latin interrogare, de inter, « entre », et rogare, « demander ».
  etymons: [{ dictId: latin, headword: interrogare, meaning: questionner }, { dictId: latin, headword: rogare, meaning: demander }]
  synonyms: [questionner, consulter, sonder]
  childSynonyms: [questionner]
  family: [interrogation, interrogatoire, interrogatif]
- headword: inutile
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui ne sert à rien, comme un parapluie dans la maison.
    2: Dont on n'a pas besoin ou qui ne donne aucun résultat.
    3: Qui n'apporte aucun avantage et ne remplit aucune fonction.
    4: Sans profit pour le but poursuivi, ce qui ne signifie pas toujours sans valeur.
    5: Qui ne sert pas. Terme général, il couvre ce qui est « superflu », parce qu'en trop, et ce qui est « vain », parce que sans effet.
    6: Qui ne procure aucun bénéfice. En droit de la santé, des actes inutiles ou disproportionnés caractérisent l'obstination déraisonnable et peuvent être suspendus ou ne pas être entrepris.
    7: Qui ne sert à rien. Ce reproche a été retourné en titre de noblesse par les tenants de l'art pour l'art, Gautier réservant la beauté à ce qui échappe au besoin.
  childExample: Il est inutile de prendre un parapluie, il n'y a pas un nuage.
  example: Ma décision est prise, il est inutile d'insister.
  plainEtymology: Est formé de « utile » et de « in- », qui dit le contraire.
  etymology: Emprunté au latin inutilis, négation de utilis, de uti, « se servir de ».
  etymons: [{ dictId: latin, headword: inutilis, meaning: inutile }, { dictId: latin, headword: uti, meaning: se servir de }]
  synonyms: [superflu, vain, inefficace]
  family: [utile, inutilement, inutilité, utiliser]
- headword: inventer
  partOfSpeech: verb
  minLevel: 1
  emoji: 💡
  levels:
    1: Trouver une chose qui n'existait pas avant, comme une machine ou un jeu.
    2: Créer quelque chose de nouveau, auquel personne n'avait pensé.
    3: Concevoir le premier un objet, un procédé ou une forme.
    4: Tirer de son esprit une chose inédite, qu'elle soit une solution ingénieuse ou une pure fiction.
    5: Créer du nouveau ; péjorativement, forger un mensonge. On invente ce qui n'existait pas, tandis qu'on « découvre » ce qui existait sans être connu.
    6: Concevoir une solution technique nouvelle. En droit des brevets, le résultat n'est protégé que s'il n'a rien d'évident pour l'homme du métier et se prête à une application industrielle.
    7: Créer, d'après le latin invenire, « tomber sur, trouver ». L'ancienne rhétorique y voyait la recherche d'arguments déjà disponibles, et le droit appelle encore inventeur celui qui découvre un trésor.
  childExample: Je voudrais inventer une machine qui n'existe pas encore.
  example: Pris de court, il dut inventer une excuse de toutes pièces.
  otherSenses:
    - { minLevel: 1, text: "Raconter une chose qui n'est pas vraie." }
  plainEtymology: Vient d'un verbe latin qui veut dire « trouver ».
  etymology: Formé sur inventeur et invention, qui remontent au latin invenire, « trouver ».
  etymons: [{ dictId: latin, headword: invenire, meaning: trouver }]
  synonyms: [créer, imaginer, concevoir]
  family: [invention, inventeur, inventif, réinventer]
- headword: invité
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Personne à qui tu as demandé de venir chez toi, par exemple pour ton anniversaire.
    2: Personne que l'on reçoit à un repas ou à une fête.
    3: Personne priée de prendre part à une réception, à une cérémonie ou à une émission.
    4: Celui que l'on a choisi d'accueillir, à qui l'on doit des égards et qui en doit en retour.
    5: Personne reçue sur invitation. Le mot évite l'ambiguïté d'« hôte », qui désigne aussi celui qui reçoit, et ne se limite pas à la table comme « convive ».
    6: Personne accueillie à titre temporaire. En informatique, par analogie, utilisateur sans compte propre, aux droits restreints, ou système exécuté dans une machine virtuelle sur un système hôte.
    7: Personne conviée. Ce participe substantivé a repris une moitié du sens d'« hôte » ; il définit l'accueil par un choix préalable, quand l'hospitalité antique s'adressait d'abord à l'inconnu de passage.
  childExample: À mon anniversaire, chaque invité repart avec un sachet de bonbons.
  example: Le romancier sera l'invité d'honneur du salon du livre.
  plainEtymology: Vient du verbe « inviter ».
  etymology: Participe passé substantivé d'inviter, du latin invitare.
  etymons: [{ dictId: latin, headword: invitare, meaning: convier }]
  synonyms: [hôte, convive]
  family: [inviter, invitation]
  forms: [invitée]
- headword: inviter
  partOfSpeech: verb
  minLevel: 1
  emoji: 💌
  levels:
    1: Demander à un ami de venir chez toi pour jouer ou pour manger.
    2: Proposer à quelqu'un de venir à un repas, à une fête ou à une sortie.
    3: Prier quelqu'un de se rendre quelque part ou de prendre part à quelque chose.
    4: Solliciter courtoisement la présence de quelqu'un, en prenant d'ordinaire les frais à sa charge.
    5: Prier de venir ; au figuré, inciter. Il laisse libre de refuser, contrairement à « convoquer », même si l'administration s'en sert pour adoucir un ordre.
    6: Offrir l'hospitalité. Dans l'anthropologie de Marcel Mauss, c'est une forme du don, prise dans la triple obligation de donner, de recevoir et de rendre.
    7: Convier. Le latin invitare unissait déjà l'accueil à table et l'incitation ; sa ressemblance avec invitus, « qui agit malgré soi », n'a pas permis d'en établir sûrement l'origine.
  childExample: Pour mon anniversaire, je vais inviter six amis à la maison.
  example: Range ton portefeuille, c'est à mon tour de t'inviter.
  otherSenses:
    - { minLevel: 2, text: "Payer le repas ou la sortie de quelqu'un." }
    - { minLevel: 3, text: "Demander poliment ou donner envie de faire quelque chose." }
  plainEtymology: Vient du latin « invitare », qui avait le même sens.
  etymology: Emprunté au latin invitare, « convier, engager à ».
  etymons: [{ dictId: latin, headword: invitare, meaning: convier }]
  synonyms: [convier, prier]
  childSynonyms: [recevoir]
  family: [invitation, invité, invite, réinviter]
- headword: jambe
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🦵
  levels:
    1: Longue partie du corps qui finit par le pied et sert à marcher.
    2: Chacun des deux membres qui vont de la hanche au pied.
    3: Membre inférieur de l'être humain ; au sens strict, sa partie comprise entre le genou et la cheville.
    4: Membre qui porte et déplace le corps, et dont la vigueur ou le tremblement trahit l'état d'une personne.
    5: Membre inférieur ; par métonymie, partie du pantalon qui le couvre. Le mot s'applique aussi au cheval, tandis que la plupart des animaux ont des « pattes ».
    6: En anatomie, segment du membre inférieur situé entre le genou et la cheville, dont le squelette comprend le tibia et la fibula ; la cuisse n'en fait pas partie.
    7: Membre inférieur. Le bas latin gamba, terme de vétérinaire pour le jarret du cheval, a évincé le classique crus ; sa forme se reconnaît dans « gambader » et « viole de gambe ».
  childExample: Il marche avec des béquilles, car il s'est cassé la jambe.
  example: Le vieux corsaire arpentait le pont en boitant sur sa jambe de bois.
  otherSenses:
    - { minLevel: 2, text: "Chacune des deux parties longues d'un pantalon." }
  plainEtymology: Vient d'un mot latin qui désignait une partie de la patte du cheval.
  etymology: Du bas latin gamba, « jarret du cheval », emprunté au grec καμπή, « courbure, articulation ».
  etymons: [{ dictId: latin, headword: gamba, meaning: jarret }, { dictId: greek, headword: καμπή, meaning: courbure }]
  family: [enjamber, enjambée, jambon, jambière]
- headword: jardin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏡
  levels:
    1: Terrain près d'une maison où poussent de l'herbe, des fleurs ou des légumes.
    2: Terrain où l'on cultive des fleurs, des légumes ou des arbres.
    3: Terrain, généralement clos, planté de végétaux utiles ou d'agrément.
    4: Morceau de nature ordonné par l'homme, lieu de repos et image traditionnelle du bonheur.
    5: Enclos cultivé, plus petit et plus soigné que le « parc ». Au figuré, région fertile ou, dans « jardin secret », part de soi que l'on ne livre pas.
    6: Espace planté conçu comme une œuvre. L'histoire de l'art oppose le jardin à la française, soumis par Le Nôtre à la perspective, au jardin anglais, qui imite un paysage naturel.
    7: Terrain cultivé, défini à l'origine par sa clôture, selon un radical germanique parent du latin hortus. « Paradis », venu d'un mot iranien signifiant « enclos », repose sur la même idée.
  childExample: Papi plante des tomates et des roses dans son jardin.
  example: Elle ne montre ses poèmes à personne, c'est son jardin secret.
  otherSenses:
    - { minLevel: 1, text: "Parc d'une ville, où tout le monde peut se promener." }
  plainEtymology: Vient d'un mot des Francs qui désignait un terrain entouré d'une clôture.
  etymology: Dérivé d'un mot francique signifiant « enclos », apparenté à l'allemand Garten.
  synonyms: [parc, potager, clos]
  family: [jardinier, jardiner, jardinage, jardinet]
- headword: jeter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Envoyer une chose loin de soi avec la main, comme un caillou dans l'eau.
    2: Lancer quelque chose à une certaine distance.
    3: Envoyer un objet à travers l'espace d'un mouvement vif.
    4: Lancer d'un geste brusque ou négligent, souvent sans se soucier du point de chute.
    5: Envoyer au loin, d'où se débarrasser ; au figuré, émettre un cri ou répandre le trouble. Il suppose moins de visée et d'élan que « lancer ».
    6: Lancer, et de là mettre en place d'un seul mouvement. Dans la langue de la construction, on jette un pont d'une rive à l'autre, comme on jette les fondations d'un édifice.
    7: Lancer, du fréquentatif latin de jacere, à la source d'« objet », de « sujet » et de « projet ». Le verbe a aussi signifié « calculer », ce dont témoigne « jeton ».
  childExample: Va jeter ce papier à la poubelle.
  example: Pourriez-vous jeter un coup d'œil à mon rapport ?
  otherSenses:
    - { minLevel: 1, text: "Mettre à la poubelle, se débarrasser d'une chose." }
    - { minLevel: 2, text: "« Se jeter », sauter ou se précipiter ; pour un cours d'eau, déboucher dans un autre ou dans la mer." }
    - { minLevel: 3, text: "Faire naître brusquement un sentiment, comme le trouble ou le doute." }
  plainEtymology: Vient d'un mot latin qui veut dire « lancer ».
  etymology: D'une forme populaire du latin jactare, « lancer souvent », de jacere, « lancer ».
  etymons: [{ dictId: latin, headword: jactare, meaning: lancer souvent }]
  synonyms: [lancer, envoyer, projeter]
  family: [jet, rejeter, projeter, jetable, jetée]
- headword: jeu
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎲
  levels:
    1: Ce que l'on fait pour s'amuser, comme une partie de cache-cache ou de cartes.
    2: Activité que l'on fait pour le plaisir, souvent en suivant des règles.
    3: Activité physique ou intellectuelle sans autre but que le divertissement.
    4: Activité libre et gratuite, à l'écart de la vie ordinaire, que l'on peut pourtant prendre très au sérieux.
    5: Activité de plaisir, opposée au « travail » ; au figuré, stratégie ou libre mouvement d'un mécanisme. Le mot réunit l'ébat spontané et la partie réglée, que l'anglais sépare en play et game.
    6: Activité réglée à l'issue incertaine. En mathématiques et en économie, toute situation où le gain de chacun dépend des stratégies de tous, comme dans le dilemme du prisonnier.
    7: Divertissement. Le latin jocus, « plaisanterie », a recueilli les sens de ludus ; Huizinga y voit une source de la culture, et Caillois y distingue compétition, hasard, simulacre et vertige.
  childExample: Avant de commencer la partie, lisons la règle du jeu.
  example: Sous ses airs timides, elle cache bien son jeu.
  otherSenses:
    - { minLevel: 1, text: "Ensemble des objets qui servent à jouer, comme des cartes ou des pions." }
    - { minLevel: 3, text: "Manière d'interpréter un rôle ou un morceau de musique." }
    - { minLevel: 3, text: "Série complète d'objets de même sorte, comme des clés." }
    - { minLevel: 3, text: "Petit espace qui permet à une pièce de bouger." }
  plainEtymology: Vient d'un mot latin qui veut dire « plaisanterie ».
  etymology: Du latin jocus, « plaisanterie, badinage ».
  etymons: [{ dictId: latin, headword: jocus, meaning: plaisanterie }]
  synonyms: [amusement, divertissement, distraction]
  family: [jouer, jouet, joueur, enjeu]
  forms: [jeux]
- headword: jeune
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui est né il n'y a pas très longtemps, comme un enfant ou un chaton.
    2: Qui n'est pas âgé.
    3: Qui est dans la première partie de sa vie ou de son développement.
    4: Peu avancé en âge, avec ce que cela suggère de vigueur, de promesse ou d'inexpérience.
    5: Peu âgé, relativement à une espèce ou à une fonction. Dit d'une chose, il la suppose appelée à mûrir, ce que n'impliquent ni « neuf » ni « récent ».
    6: Qui n'a pas atteint la maturité. En sociologie, est tel celui qui n'a pas franchi les seuils de l'âge adulte, emploi, logement et vie de couple, dont le calendrier varie selon les milieux.
    7: Peu âgé. Le juvenis romain était un homme fait, mobilisable jusque vers quarante-cinq ans ; le mot a glissé vers l'adolescence, et son pluriel substantivé nomme désormais un groupe social.
  childExample: À six ans, tu es trop jeune pour conduire une voiture.
  example: Elle joue du violon depuis son plus jeune âge.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 1, text: "Adolescent ou personne qui vient de devenir adulte." }
    - { minLevel: 3, text: "Qui existe depuis peu, en parlant d'un pays, d'une entreprise ou d'un vin." }
  plainEtymology: Vient du latin « juvenis », qui avait le même sens.
  etymology: D'une forme populaire du latin juvenis, « jeune, dans la force de l'âge ».
  etymons: [{ dictId: latin, headword: juvenis, meaning: jeune }]
  synonyms: [juvénile, jeunet]
  childSynonyms: [petit]
  family: [jeunesse, rajeunir, juvénile]
- headword: joie
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 😃
  levels:
    1: Ce que tu ressens quand tu es si content que tu as envie de sauter.
    2: Sentiment très agréable que l'on éprouve quand on est heureux.
    3: Émotion vive et agréable causée par la satisfaction d'un désir ou un heureux événement.
    4: Élan de contentement qui envahit tout l'être et cherche à se communiquer.
    5: Émotion heureuse ; par métonymie, ce qui la cause. Plus entière que le « plaisir », lié à une sensation, elle est plus vive et plus brève que le « bonheur ».
    6: Affect de plénitude. Dans l'Éthique de Spinoza, passage à une perfection plus grande, c'est-à-dire augmentation de la puissance d'agir, dont la tristesse est la diminution.
    7: Vif contentement, d'un pluriel latin pris pour un féminin. Sénèque opposait déjà le gaudium du sage à la volupté ; le christianisme et la lyrique courtoise en ont fait un accomplissement spirituel.
  childExample: En découvrant son cadeau, Inès saute de joie.
  example: Malgré les épreuves, il n'a jamais perdu sa joie de vivre.
  otherSenses:
    - { minLevel: 3, text: "Au pluriel, plaisirs que procure une activité ; par ironie, ses désagréments." }
  plainEtymology: Vient d'un mot latin qui veut dire « contentement ».
  etymology: Du latin gaudia, pluriel de gaudium, « contentement », de gaudere, « se réjouir ».
  etymons: [{ dictId: latin, headword: gaudium, meaning: joie }, { dictId: latin, headword: gaudere, meaning: se réjouir }]
  synonyms: [bonheur, gaieté, allégresse]
  family: [joyeux, joyeusement, réjouir, rabat-joie]
- headword: joindre
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Mettre deux choses l'une contre l'autre, comme tes pieds avant de sauter.
    2: Mettre ensemble des choses pour qu'elles se touchent.
    3: Rapprocher ou relier des éléments de manière à établir un contact.
    4: Associer des choses ou des forces qui, tout en restant distinctes, tiennent ou agissent ensemble.
    5: Mettre en contact ; par extension, ajouter une pièce ou atteindre un correspondant. Les éléments gardent leur individualité, qu'« unir » tend à effacer et que « fondre » abolit.
    6: Réunir. En procédure civile, le juge peut joindre plusieurs instances lorsque leur lien rend préférable de les instruire et de les juger ensemble.
    7: Mettre ensemble, du latin jungere, « atteler ». La racine indo-européenne est celle de « joug », de « conjugal » et du sanskrit yoga, tous bâtis sur l'image de l'attelage.
  childExample: Pour sauter dans le cerceau, il faut joindre les deux pieds.
  example: Avec un seul salaire, ils ont du mal à joindre les deux bouts.
  otherSenses:
    - { minLevel: 2, text: "Réussir à parler à quelqu'un, par exemple au téléphone." }
    - { minLevel: 2, text: "Ajouter un document à une lettre ou à un message." }
    - { minLevel: 2, text: "« Se joindre à », venir avec un groupe, participer." }
  plainEtymology: Vient d'un mot latin qui veut dire « attacher ensemble ».
  etymology: Du latin jungere, « atteler, unir », apparenté à jugum, « joug ».
  etymons: [{ dictId: latin, headword: jungere, meaning: unir }]
  synonyms: [unir, réunir, assembler, relier]
  family: [rejoindre, joint, jointure, jonction, adjoint]
- headword: joli
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui fait plaisir à regarder ou à écouter, comme une fleur ou une chanson.
    2: Agréable à voir ou à entendre.
    3: Qui plaît par sa grâce et sa délicatesse.
    4: Qui charme sans impressionner, par un agrément léger et immédiat.
    5: Gracieux, en deçà du « beau », qui suppose grandeur et admiration. Familièrement, il signifie « considérable » ; par antiphrase, il condamne une conduite.
    6: Qui plaît par une grâce menue. En esthétique, catégorie mineure opposée au beau et au sublime, dans laquelle les Goncourt reconnaissaient l'esprit même du XVIIIe siècle français.
    7: Agréable à voir, après avoir signifié « gai, amoureux », puis « élégant, spirituel ». L'anglais jolly, emprunté à l'ancien français jolif, a conservé la gaieté que le français a perdue.
  childExample: Quel joli dessin, avec toutes ces couleurs !
  example: Sans être vraiment beau, ce village fleuri est assez joli.
  otherSenses:
    - { register: familiar, minLevel: 3, text: "Assez important, en parlant d'une somme ou d'un résultat." }
  plainEtymology: Vient peut-être du nom d'une fête d'hiver chez les Vikings.
  etymology: De l'ancien français jolif, « gai », peut-être dérivé du vieux norrois jól, nom de la fête du milieu de l'hiver.
  synonyms: [beau, mignon, charmant, ravissant]
  family: [joliment, enjoliver, joliesse]
  forms: [jolie]
- headword: jouer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🧸
  levels:
    1: S'amuser avec des jouets, un ballon ou des amis.
    2: Faire quelque chose pour s'amuser ; participer à un jeu ou à un sport.
    3: Se livrer à une activité de divertissement, libre ou soumise à des règles.
    4: Agir pour le seul plaisir, dans un cadre où l'on fait comme si, à l'abri des conséquences réelles.
    5: Se divertir ; par extension, risquer, interpréter ou feindre. La préposition oriente le sens, car on joue à un jeu, d'un instrument, avec le feu ou sur les mots.
    6: Se livrer au jeu. Pour le psychanalyste Winnicott, c'est une activité créatrice qui se déploie dans une aire intermédiaire entre réalité psychique et monde extérieur, origine de l'expérience culturelle.
    7: S'amuser, du latin jocari, « plaisanter », qui a supplanté ludere et hérité de ses emplois. Le verbe évincé ne subsiste que dans des mots savants, comme « ludique », « prélude » et « illusion ».
  childExample: À la récréation, nous allons jouer à cache-cache.
  example: Elle a appris à jouer du piano à six ans.
  otherSenses:
    - { minLevel: 1, text: "Faire de la musique avec un instrument." }
    - { minLevel: 1, text: "Tenir un rôle dans un film ou une pièce de théâtre." }
    - { minLevel: 2, text: "Risquer de l'argent en pariant." }
    - { minLevel: 3, text: "Avoir une influence, intervenir dans un résultat." }
  plainEtymology: Vient d'un mot latin qui veut dire « plaisanter ».
  etymology: Du latin jocari, « plaisanter, badiner », dérivé de jocus, « plaisanterie ».
  etymons: [{ dictId: latin, headword: jocari, meaning: plaisanter }, { dictId: latin, headword: jocus, meaning: plaisanterie }]
  synonyms: [s'amuser, se divertir, se distraire]
  family: [jeu, jouet, joueur, déjouer, enjoué]
