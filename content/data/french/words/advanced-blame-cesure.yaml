- headword: blâme
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Ce qu'on dit à quelqu'un pour lui montrer qu'il a mal agi.
    2: Reproche sérieux adressé à quelqu'un.
    3: Jugement défavorable porté sur une personne ou sur sa conduite.
    4: Désapprobation morale, exprimée au nom d'une règle que l'on estime violée.
    5: Condamnation d'une conduite, contraire de l'« éloge ». Le « reproche » s'adresse à l'intéressé ; le blâme peut se prononcer en son absence.
    6: En rhétorique, discours qui expose la laideur morale de son objet ; il forme avec la louange le genre épidictique.
    7: Réprobation. Lointain doublet de « blasphème », il fut sous l'Ancien Régime une peine infamante, dont la sanction disciplinaire d'aujourd'hui est un écho affaibli.
  childExample: Tu as triché, tu mérites un blâme et non des félicitations.
  example: L'historien n'a pas à distribuer l'éloge et le blâme.
  otherSenses:
    - { minLevel: 3, text: "Sanction officielle consistant à réprimander un élève ou un employé." }
  plainEtymology: Vient de « blâmer », d'un mot latin qui veut dire « dire du mal ».
  etymology: Tiré de blâmer, qui remonte au latin chrétien blasphemare, « outrager ».
  etymons: [{ dictId: latin, headword: blasphemare, meaning: outrager }]
  synonyms: [reproche, réprobation, désapprobation]
  family: [blâmer, blâmable]
- headword: blâmer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Dire à quelqu'un « ce que tu as fait est mal ».
    2: Dire que quelqu'un a eu tort d'agir comme il l'a fait.
    3: Porter un jugement défavorable sur une personne ou un acte.
    4: Désapprouver au nom de la morale, en tenant l'auteur pour responsable.
    5: Déclarer fautif. On « critique » aussi bien un ouvrage ; ce verbe vise une conduite, moins définitivement que « condamner ».
    6: En philosophie morale, imputer une faute à un agent ; Aristote réserve cette réaction aux actes volontaires, la contrainte et l'ignorance appelant l'indulgence.
    7: Réprouver. Forme populaire de « blasphémer », le verbe est descendu de l'outrage fait à Dieu au simple reproche entre les hommes.
  childExample: Il ne l'a pas fait exprès, on ne peut pas le blâmer.
  example: Faut-il le louer de sa franchise ou le blâmer de sa brutalité ?
  plainEtymology: Vient d'un mot latin qui veut dire « dire du mal ».
  etymology: D'une altération populaire du latin chrétien blasphemare, « outrager », du grec βλασφημέω.
  etymons: [{ dictId: latin, headword: blasphemare, meaning: outrager }, { dictId: greek, headword: βλασφημέω, meaning: dire du mal }]
  synonyms: [désapprouver, réprouver, critiquer]
  childSynonyms: [gronder]
  family: [blâme, blâmable, blasphémer]
- headword: blason
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🛡️
  levels:
    1: Dessin peint sur le bouclier d'un chevalier pour qu'on le reconnaisse.
    2: Dessin qui représente une famille ou une ville.
    3: Ensemble des couleurs et des figures qui composent un écu d'armoiries.
    4: Emblème héréditaire, devenu le symbole du rang et de l'honneur d'un nom.
    5: Armoiries d'une maison ; au figuré, prestige que l'on ternit ou redore. Il obéit à un code, contrairement au simple « emblème ».
    6: En héraldique, les armoiries et la langue qui les décrit ; sa règle majeure interdit de poser métal sur métal ou couleur sur couleur.
    7: Armoiries, d'abord le bouclier qui les porte. De leur description est né au XVIe siècle un genre poétique, lancé par Marot, qui détaille un objet pour le louer.
  childExample: Sur son bouclier, le chevalier porte un blason avec un lion d'or.
  example: Le blason de Paris montre un navire d'argent sur fond rouge.
  otherSenses:
    - { minLevel: 5, text: "Court poème qui décrit en détail un être ou une partie du corps." }
  plainEtymology: Vient d'un vieux mot français qui voulait dire « bouclier ».
  etymology: De l'ancien français blason, « bouclier », d'origine incertaine.
  synonyms: [armoiries, écusson, écu]
  family: [blasonner, blasonnement]
- headword: blême
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qui a le visage tout blanc, parce qu'il a peur ou qu'il est malade.
    2: Très pâle.
    3: D'une pâleur maladive, en parlant d'un visage.
    4: Décoloré par la peur, la rage ou la fatigue, au point d'inquiéter.
    5: D'un blanc sans vie ; se dit aussi d'un jour terne. Plus fort que « pâle », il n'a pas la nuance plombée de « livide ».
    6: D'une blancheur morbide. Dans la poésie de Verlaine, l'adjectif appartient à une palette éteinte, où le teint et le paysage disent la même langueur.
    7: Extrêmement pâle. Il est tiré de « blêmir », qui signifiait aussi blesser ou flétrir en ancien français, valeur conservée par l'anglais blemish.
  childExample: En voyant le fantôme, le garde devient blême, blanc comme un drap.
  example: Le sang quitta son visage et il resta blême à l'énoncé du verdict.
  otherSenses:
    - { minLevel: 4, text: "Faible et sans éclat, en parlant d'une lumière." }
  plainEtymology: Vient du verbe « blêmir », qui veut dire « devenir tout pâle ».
  etymology: Tiré de blêmir, probablement d'origine francique.
  synonyms: [pâle, livide, blafard]
  family: [blêmir, blêmissement]
- headword: bonté
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Quand on a bon cœur et qu'on aime aider et partager.
    2: Qualité d'une personne qui fait du bien aux autres.
    3: Qualité morale qui porte à être doux, généreux et indulgent.
    4: Inclination profonde à vouloir et à faire le bien, sans calcul.
    5: Disposition foncière à faire du bien. La « gentillesse » peut tenir aux manières ; la bonté tient au cœur, et son pluriel désigne des bienfaits.
    6: En théologie, attribut par lequel Dieu veut le bien de ses créatures ; l'accorder avec l'existence du mal est l'objet de la théodicée.
    7: Penchant au bien, et jadis excellence de toute chose, d'une terre ou d'un vin. Rousseau la dit naturelle à l'homme et la distingue de la vertu, qui exige un combat.
  childExample: Pleine de bonté, la vieille dame partage son pain avec le mendiant.
  example: Il les a hébergés tout l'hiver par pure bonté d'âme.
  plainEtymology: Vient d'un mot latin formé sur « bon ».
  etymology: Du latin bonitas, de bonus, « bon ».
  etymons: [{ dictId: latin, headword: bonitas, meaning: bonté }, { dictId: latin, headword: bonus, meaning: bon }]
  synonyms: [gentillesse, bienveillance, générosité]
  family: [bon, bonifier, bonhomie]
- headword: boucan
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 3
  levels:
    1: Très gros bruit, comme quand on tape sur des casseroles.
    2: Grand bruit qui dérange.
    3: Vacarme, dans la langue familière.
    4: Bruit violent et désordonné, dont on se plaint avec humeur.
    5: Tapage assourdissant ; au figuré, protestation bruyante. Plus fort que le « brouhaha », il peut venir d'une machine autant que d'une foule.
    6: Bruit excessif. Il occupe dans le registre familier, avec « raffut » et « barouf », la place que le droit donne à « tapage » et l'administration à « nuisance sonore ».
    7: Vacarme. On le rattache d'ordinaire à un ancien verbe signifiant « faire le bouc », en le séparant de l'homonyme tupi, le gril qui a nommé les boucaniers.
  childExample: Arrêtez ce boucan, on ne s'entend plus parler !
  example: Sa mobylette fait un boucan d'enfer qui réveille tout le quartier.
  otherSenses:
    - { minLevel: 6, text: "Aux Caraïbes, gril de bois servant à fumer la viande et le poisson." }
  plainEtymology: Vient peut-être du mot « bouc », mais on n'en est pas sûr.
  etymology: Origine discutée pour le sens de « vacarme », peut-être liée à bouc. Le nom du gril vient du tupi, langue du Brésil.
  synonyms: [vacarme, tapage, raffut]
  childSynonyms: [bruit]
- headword: bouquin
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 2
  emoji: 📖
  levels:
    1: Un livre, quand on en parle entre amis.
    2: Mot familier pour dire « livre ».
    3: Livre quelconque, dans la conversation courante.
    4: Livre dont on parle sans cérémonie, souvent avec affection.
    5: Doublet familier de « livre ». Il évoque l'objet qu'on emporte et qu'on corne, à l'opposé du solennel « ouvrage ».
    6: Dans la langue des bibliophiles, vieux livre d'occasion, de valeur incertaine, tel qu'en vendent les marchands des quais de la Seine.
    7: Livre. Ce diminutif venu du néerlandais, cousin de l'anglais book, a longtemps désigné un vieux volume méprisé avant de devenir une simple variante de registre.
  childExample: J'ai lu un super bouquin de deux cents pages sur les pirates.
  example: Prête-moi un bouquin, je n'ai rien à lire pour le train.
  plainEtymology: Vient d'un vieux mot néerlandais qui veut dire « petit livre ».
  etymology: D'un diminutif du moyen néerlandais boec, « livre ».
  synonyms: [livre, ouvrage]
  family: [bouquiner, bouquiniste, bouquinerie]
- headword: bouquiner
  partOfSpeech: verb
  register: familiar
  minLevel: 3
  emoji: 📚
  levels:
    1: Lire tranquillement, bien installé dans son lit.
    2: Lire des livres pour le plaisir.
    3: Passer du temps à lire, dans la langue familière.
    4: S'adonner à une lecture de détente, sans obligation ni hâte.
    5: Lire à loisir. Le verbe nomme une occupation et se passe de complément ; on « lit » un panneau, on ne le bouquine pas.
    6: Fréquenter les livres. Chez les bibliophiles, c'est fouiller les étalages d'occasion en quête d'une édition rare.
    7: Lire par agrément. Le verbe a d'abord signifié chercher ou consulter de vieux volumes ; il s'est élargi à mesure que « bouquin » perdait l'idée de vétusté.
  childExample: Quand il pleut, j'adore bouquiner sous la couette avec une pile de romans.
  example: Elle a emporté six polars pour bouquiner sur la plage.
  plainEtymology: Vient de « bouquin », qui veut dire « livre ».
  etymology: Dérivé de bouquin, emprunté au moyen néerlandais.
  synonyms: [lire]
  family: [bouquin, bouquiniste, bouquineur]
- headword: bourde
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 4
  emoji: 🤦
  levels:
    1: Grosse erreur, comme mettre du sel à la place du sucre.
    2: Grosse bêtise faite sans le vouloir.
    3: Erreur grossière due à l'étourderie ou à l'ignorance.
    4: Faute voyante, qui couvre son auteur de ridicule.
    5: Lourde méprise. La « gaffe » pèche contre le tact, la « bévue » par inadvertance ; la bourde se signale par sa taille.
    6: Erreur flagrante et involontaire. La presse sportive et politique la distingue de la faute, en mettant en cause la compétence plutôt que l'honnêteté.
    7: Grosse erreur, mais d'abord mensonge conté pour se jouer de quelqu'un. Le mot a perdu l'intention de tromper, et le ridicule est passé de l'auditeur à l'auteur.
  childExample: J'ai fait une bourde, j'ai mis du sel dans le gâteau !
  example: Sur une énorme bourde du gardien, le ballon a roulé dans le but.
  plainEtymology: Vient d'un vieux mot qui voulait dire « mensonge ».
  etymology: De l'ancien français bourde, « mensonge, plaisanterie », apparenté à l'occitan borda ; origine plus lointaine obscure.
  synonyms: [bévue, gaffe, erreur]
- headword: bourgeoisie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Les familles riches des villes, comme celles des banquiers et des grands marchands.
    2: Ensemble des gens aisés qui ne sont ni nobles, ni paysans, ni ouvriers.
    3: Classe sociale aisée, qui ne vit pas d'un travail manuel.
    4: Milieu qui tient son rang de la fortune et de l'instruction, souvent associé au goût de l'ordre.
    5: Classe définie par le patrimoine et le mode de vie, quand la « noblesse » l'est par la naissance ; on la divise en petite, moyenne et grande.
    6: Dans l'analyse marxiste, classe qui possède les moyens de production et achète la force de travail du prolétariat.
    7: Classe possédante. Le mot nommait le statut des habitants d'une ville affranchie ; au XIXe siècle, il devient la cible commune des socialistes et des artistes.
  childExample: Les riches marchands de la ville n'étaient pas nobles, ils formaient la bourgeoisie.
  example: Enrichie par l'industrie et la banque, la bourgeoisie supplanta la noblesse.
  plainEtymology: Vient de « bourg », car les bourgeois étaient les habitants des villes.
  etymology: Dérivé de bourgeois, lui-même de bourg, du bas latin burgus, « lieu fortifié », influencé par le germanique.
  etymons: [{ dictId: latin, headword: burgus, meaning: lieu fortifié }]
  family: [bourgeois, bourg, embourgeoiser]
- headword: bourrasque
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌬️
  levels:
    1: Grand coup de vent qui fait s'envoler les chapeaux.
    2: Coup de vent très fort et très court.
    3: Coup de vent violent, soudain et de peu de durée.
    4: Assaut de vent tourbillonnant, souvent chargé de pluie ou de neige.
    5: Brève tourmente, plus ample qu'une « rafale » et moins durable qu'une « tempête » ; au figuré, crise ou colère passagère.
    6: Renforcement brutal du vent. Le mot reste descriptif, les météorologues parlant de rafale pour une pointe instantanée et de grain pour un épisode de quelques minutes.
    7: Coup de vent impétueux. Cet italianisme de la Renaissance remonte au nom de Borée, le vent du nord, que l'on retrouve dans la bora de l'Adriatique.
  childExample: Une bourrasque a retourné mon parapluie et emporté mon chapeau.
  example: Une bourrasque s'engouffra par la fenêtre et dispersa les papiers.
  plainEtymology: Vient, par l'italien, du nom latin du vent du nord.
  etymology: De l'italien burrasca, « tempête », qui remonte au latin boreas, « vent du nord ».
  etymons: [{ dictId: latin, headword: boreas, meaning: vent du nord }]
  synonyms: [rafale, tourmente]
  family: [boréal]
- headword: boussole
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🧭
  levels:
    1: Petite boîte ronde avec une aiguille qui montre le nord.
    2: Instrument dont l'aiguille indique le nord et aide à se diriger.
    3: Instrument d'orientation formé d'un cadran et d'une aiguille aimantée mobile.
    4: Appareil qui donne une direction grâce au magnétisme terrestre, symbole du repère sûr.
    5: Instrument indiquant le nord, que les marins nomment « compas » ; au figuré, principe qui guide une conduite.
    6: En géomagnétisme, aiguille qui s'aligne sur la composante horizontale du champ terrestre ; son écart avec le nord géographique s'appelle la déclinaison.
    7: Aiguille aimantée servant à s'orienter. Décrite en Chine au XIe siècle, puis en Europe, elle doit son nom français à la boîte qui l'abritait.
  childExample: L'aiguille de ma boussole montre toujours le nord.
  example: Dans le brouillard, nous avons gardé le cap à la carte et à la boussole.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "« Perdre la boussole », s'affoler, perdre la tête." }
  plainEtymology: Vient d'un mot italien qui veut dire « petite boîte ».
  etymology: De l'italien bussola, « petite boîte », de la même famille que boîte.
  synonyms: [compas]
  family: [déboussoler, déboussolé]
- headword: bravoure
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Grand courage, comme celui du pompier qui entre dans les flammes.
    2: Courage que l'on montre devant le danger.
    3: Qualité de celui qui affronte le péril sans faiblir, surtout au combat.
    4: Courage éclatant, qui se déploie dans l'action et attire les regards.
    5: Vaillance guerrière. Le « courage » s'étend à toutes les épreuves, même obscures ; la bravoure veut un danger physique et de l'élan.
    6: Hardiesse brillante. À l'opéra, l'air dit de bravoure fait valoir la virtuosité du chanteur, d'où le « morceau » du même nom en littérature.
    7: Vaillance au feu. Cet emprunt du XVIIe siècle a surtout retenu le versant militaire d'un mot qui, en italien, dit d'abord le talent.
  childExample: Le chevalier a combattu le dragon avec bravoure.
  example: Ce soldat fut décoré pour un acte de bravoure sous le feu ennemi.
  otherSenses:
    - { minLevel: 5, text: "« Morceau de bravoure », passage particulièrement brillant d'une œuvre." }
  plainEtymology: Vient d'un mot italien de la même famille que « bravo ».
  etymology: De l'italien bravura, dérivé de bravo, « vaillant, habile ».
  synonyms: [courage, vaillance, héroïsme]
  family: [brave, braver, bravement, bravade]
- headword: bref
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Qui est très vite fini, comme un éclair.
    2: Qui dure peu de temps.
    3: De courte durée, ou exprimé en peu de mots.
    4: Qui se termine vite, parfois avec une sécheresse voulue.
    5: Court dans le temps ou dans le discours. « Court » vaut aussi pour l'espace, et « concis » loue une densité que ce mot ne garantit pas.
    6: De faible durée. En métrique grecque et latine, qualifie la syllabe qui vaut un temps, quand la longue en vaut deux.
    7: Court. L'adjectif a perdu le sens spatial du latin ; substantivé pour un écrit succinct, il a donné la lettre du pape, le « brevet » et l'allemand Brief.
  childExample: Le discours a été très bref, il n'a duré qu'une minute.
  example: Le temps presse, je serai donc bref.
  otherSenses:
    - { partOfSpeech: adverb, minLevel: 2, text: "Pour tout dire en peu de mots." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 7, text: "Lettre du pape, moins solennelle qu'une bulle." }
  plainEtymology: Vient d'un mot latin qui veut dire « court ».
  etymology: Du latin brevis, « court ».
  etymons: [{ dictId: latin, headword: brevis, meaning: court }]
  synonyms: [court, rapide, succinct]
  family: [brièveté, brièvement, abréger, abréviation]
  forms: [brève]
- headword: briller
  partOfSpeech: verb
  minLevel: 2
  emoji: ✨
  levels:
    1: Faire de la lumière, comme le soleil ou les étoiles.
    2: Envoyer ou renvoyer une lumière vive.
    3: Émettre ou réfléchir une lumière qui attire le regard.
    4: Jeter un éclat qui distingue de l'entourage, au risque de faire illusion.
    5: Répandre une vive clarté ; au figuré, se faire remarquer. « Luire » est plus doux, « scintiller » intermittent.
    6: Paraître lumineux. En optique, une surface le fait lorsqu'elle réfléchit la lumière dans une direction privilégiée, au lieu de la diffuser comme un corps mat.
    7: Jeter de l'éclat. Venu d'Italie au XVIe siècle avec une idée de frétillement, le verbe a fait reculer « luire » et fourni aux salons l'image de l'esprit.
  childExample: La nuit, on voit les étoiles briller dans le ciel.
  example: Il cire ses chaussures jusqu'à les faire briller comme un miroir.
  otherSenses:
    - { minLevel: 3, text: "Se faire remarquer par son talent ou sa réussite." }
  plainEtymology: Vient de l'italien « brillare », qui a le même sens.
  etymology: De l'italien brillare, « scintiller », et anciennement « s'agiter ».
  synonyms: [luire, étinceler, resplendir]
  family: [brillant, brillamment, brillance]
- headword: brise
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🍃
  levels:
    1: Petit vent doux qui fait bouger les feuilles.
    2: Vent léger et agréable.
    3: Vent frais et régulier, de faible force.
    4: Souffle modéré, ressenti comme une caresse ou un rafraîchissement.
    5: Vent doux, à ne pas confondre avec la « bise », sèche et glaciale ; pour les marins, elle peut être assez forte.
    6: En météorologie, vent local né d'un contraste thermique, qui souffle de la mer vers la terre le jour et s'inverse la nuit.
    7: Vent modéré. Terme de navigation commun aux langues romanes, où il n'impliquait pas la douceur, il a pris dans la poésie romantique la place du zéphyr classique.
  childExample: Une brise légère fait à peine bouger les feuilles.
  example: Vers midi, une douce brise de mer vient rafraîchir la plage.
  plainEtymology: C'est un mot de marins, que l'on retrouve en espagnol et en italien.
  etymology: Apparenté à l'espagnol brisa et à l'italien brezza ; l'origine première est discutée.
  synonyms: [souffle, zéphyr]
  childSynonyms: [vent]
- headword: brume
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🌫️
  levels:
    1: Nuage très léger posé sur les champs, le matin.
    2: Brouillard léger.
    3: Voile de fines gouttelettes en suspension, qui réduit un peu la visibilité.
    4: Vapeur qui estompe les contours et prête au paysage un air de mystère.
    5: Voile humide, moins dense que le « brouillard », sauf chez les marins, qui nomment ainsi le plus épais ; au figuré, confusion de l'esprit.
    6: En météorologie, suspension de gouttelettes laissant voir entre un et cinq kilomètres ; en deçà d'un kilomètre, on parle de brouillard.
    7: Léger brouillard. Le latin désignait le jour le plus court, puis l'hiver ; le nom de la saison est passé au temps qu'elle apporte.
  childExample: Ce matin, une légère brume blanche flotte sur l'étang.
  example: Les collines émergent peu à peu de la brume que le soleil dissipe.
  plainEtymology: Vient d'un mot latin qui veut dire « hiver ».
  etymology: Du latin bruma, « solstice d'hiver, hiver ».
  etymons: [{ dictId: latin, headword: bruma, meaning: solstice d'hiver }]
  synonyms: [brouillard, vapeur]
  family: [brumeux, embrumer, brumisateur, brumaire]
- headword: bucolique
  partOfSpeech: adjective
  minLevel: 5
  emoji: 🐑
  levels:
    1: Qui fait penser à une jolie campagne calme, avec des prés et des moutons.
    2: Qui a le charme tranquille de la campagne.
    3: Qui évoque la vie paisible des bergers et des champs.
    4: Qui offre de la nature une image douce et idéalisée.
    5: Propre à la poésie pastorale et aux lieux qui la rappellent. « Rural » est neutre, « rustique » un peu rude ; ce mot ignore la peine des paysans.
    6: En histoire littéraire, qualifie le genre fondé par Théocrite et repris par Virgile, où des bergers rivalisent de chants et disent leurs amours.
    7: Pastoral, proprement « de bouvier ». Né dans le monde urbain hellénistique, cet imaginaire est d'emblée un rêve de citadin, que l'usage a reporté du poème sur le paysage.
  childExample: Un pré, un ruisseau, un berger et ses moutons, quel paysage bucolique !
  example: Avec ses prairies et ses troupeaux, le vallon offre un décor bucolique digne de Virgile.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 6, text: "Poème qui met en scène des bergers." }
  plainEtymology: Vient d'un mot grec qui veut dire « gardien de bœufs ».
  etymology: Du latin bucolicus, « pastoral », qui remonte au grec βουκόλος, « bouvier ».
  etymons: [{ dictId: latin, headword: bucolicus, meaning: pastoral }, { dictId: greek, headword: βουκόλος, meaning: bouvier }]
  synonyms: [champêtre, pastoral, agreste]
- headword: burlesque
  partOfSpeech: adjective
  minLevel: 4
  emoji: 🤡
  levels:
    1: Drôle et un peu fou, comme un clown qui reçoit une tarte à la crème.
    2: Qui fait rire par des situations folles et exagérées.
    3: D'un comique extravagant, fondé sur l'outrance et les gags.
    4: Qui fait rire en traitant un sujet noble sur un ton trivial.
    5: Comique par rabaissement ; couramment, ridicule et absurde. L'« héroï-comique » procède à l'inverse, en chantant une bagatelle dans le style de l'épopée.
    6: Au cinéma, qualifie le genre de Chaplin et de Keaton, où le rire naît du corps aux prises avec les objets plutôt que de l'intrigue.
    7: D'une drôlerie outrée. Venu d'Italie, le mot désigne vers 1650 la vogue des épopées travesties, dont le Virgile de Scarron, que Boileau condamnera.
  childExample: Dans ce film burlesque, tout le monde glisse et reçoit des tartes à la crème.
  example: Chutes et poursuites font de Buster Keaton un maître du cinéma burlesque.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Genre comique fondé sur la parodie ou sur les gags visuels." }
  plainEtymology: Vient d'un mot italien qui veut dire « farce ».
  etymology: De l'italien burlesco, dérivé de burla, « plaisanterie ».
  synonyms: [bouffon, loufoque, cocasse]
  childSynonyms: [drôle, comique]
  family: [burlesquement]
- headword: butin
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 💰
  levels:
    1: Tout ce que des pirates ou des voleurs ont pris.
    2: Ensemble des choses volées ou prises à l'ennemi.
    3: Biens enlevés aux vaincus après un combat ; produit d'un vol.
    4: Richesse acquise par la force et destinée à être partagée entre ceux qui l'ont prise.
    5: Prise de guerre ou de pillage ; par plaisanterie, fruit d'une recherche. Il vaut par son prix, le « trophée » par la gloire.
    6: En droit des conflits armés, matériel de l'ennemi qu'un belligérant peut saisir, par opposition aux biens privés, dont le pillage est interdit.
    7: Ce que l'on prend à l'ennemi, d'un mot germanique signifiant « partage ». Le dérivé « butiner » voulait dire piller avant d'être laissé aux abeilles.
  childExample: Les pirates se partagent le butin volé sur le navire.
  example: Les cambrioleurs ont pris la fuite avec un butin estimé à un million d'euros.
  plainEtymology: Vient d'un vieux mot allemand qui veut dire « partage ».
  etymology: D'un mot germanique signifiant « partage, prise », apparenté à l'allemand Beute.
  synonyms: [prise, dépouilles]
  family: [butiner, butineur]
- headword: caduc
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui ne compte plus, comme une vieille règle remplacée par une nouvelle.
    2: Qui n'est plus valable.
    3: Qui a perdu sa valeur ou n'a plus cours.
    4: Que le temps ou un fait nouveau a privé de sa raison d'être.
    5: Destiné à tomber, comme une feuille ; au figuré, devenu sans effet. « Périmé » suppose un délai, « obsolète » un progrès technique.
    6: En droit, se dit d'un acte valablement formé qui perd son efficacité par la disparition d'un élément essentiel, alors que l'acte nul est vicié dès l'origine.
    7: Qui a cessé de valoir, proprement « qui tombe ». L'adjectif s'est dit de la vieillesse et de l'épilepsie ; le droit romain l'appliquait déjà aux legs restés sans bénéficiaire.
  childExample: L'ancien règlement est caduc, il ne compte plus depuis qu'on a voté le nouveau.
  example: Le refus du prêt a rendu caduc le compromis de vente.
  otherSenses:
    - { minLevel: 3, text: "Se dit d'un feuillage qui tombe chaque année." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui tombe ».
  etymology: Du latin caducus, « qui tombe, périssable », de cadere, « tomber ».
  etymons: [{ dictId: latin, headword: caducus, meaning: qui tombe }, { dictId: latin, headword: cadere, meaning: tomber }]
  synonyms: [périmé, obsolète, dépassé]
  family: [caducité, caducifolié]
  forms: [caduque]
- headword: calomnie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Méchant mensonge sur quelqu'un, comme dire qu'il a volé alors que c'est faux.
    2: Mensonge inventé pour faire du tort à quelqu'un.
    3: Accusation mensongère qui attaque la réputation d'une personne.
    4: Imputation que l'on sait fausse, et dont il reste une trace même après le démenti.
    5: Accusation forgée pour nuire. Elle invente le mal, tandis que la « médisance » divulgue un mal réel.
    6: Imputation sciemment fausse. Le droit français la punit lorsqu'elle prend la forme d'une dénonciation à l'autorité ; la diffamation, elle, ne suppose pas le mensonge.
    7: Fausse accusation, d'abord chicane devant les tribunaux romains. Peinte en allégorie par Apelle puis Botticelli, elle trouve chez le Bazile de Beaumarchais son crescendo.
  childExample: Dire que j'ai volé ta trousse est une calomnie, tu sais que c'est faux !
  example: Innocent, il vit sa réputation détruite par une calomnie inventée de toutes pièces.
  plainEtymology: Vient d'un mot latin qui veut dire « fausse accusation ».
  etymology: Du latin calumnia, « chicane, accusation mensongère ».
  etymons: [{ dictId: latin, headword: calumnia, meaning: fausse accusation }]
  synonyms: [diffamation, dénigrement]
  childSynonyms: [mensonge]
  family: [calomnier, calomnieux, calomniateur]
- headword: cancre
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 3
  levels:
    1: Élève qui ne travaille pas et rêve au fond de la classe.
    2: Élève paresseux, qui a de très mauvaises notes.
    3: Écolier qui échoue durablement et semble ne faire aucun effort.
    4: Mauvais élève attitré, objet de moquerie ou d'une tendresse amusée.
    5: Dernier de la classe. Le mot assigne un rôle et suppose la paresse, ce qu'évite l'expression « élève en difficulté ».
    6: Figure littéraire du mauvais élève, dont Prévert fait un rebelle heureux et dont Pennac, dans Chagrin d'école, raconte la souffrance.
    7: Écolier qui n'avance pas, à l'image du crabe dont il porte le nom. Le mot a désigné un miséreux et un avare avant d'entrer à l'école.
  childExample: Au fond de la classe, le cancre collectionne les zéros.
  example: Ancien cancre abonné au bonnet d'âne, il est devenu académicien.
  plainEtymology: Vient d'un mot latin qui veut dire « crabe », un animal qui avance de travers.
  etymology: Du latin cancer, « crabe ».
  etymons: [{ dictId: latin, headword: cancer, meaning: crabe }]
- headword: candeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand on croit tout et qu'on n'imagine pas le mal, comme un tout petit enfant.
    2: Qualité d'une personne innocente, qui ne se méfie de rien.
    3: Innocence et confiance d'un cœur sans malice.
    4: Pureté d'âme qui touche, ou fait sourire lorsqu'elle confine à la crédulité.
    5: Franchise de qui ignore le mal. La « naïveté » tient à un défaut d'expérience, la candeur à une qualité du cœur.
    6: Innocence sans soupçon. Le conte philosophique en fait un instrument critique, le regard du héros de Voltaire mettant à nu ce que l'habitude excuse.
    7: Blancheur de l'âme, d'après le nom latin du blanc éclatant, celui de la toge du « candidat ». L'anglais en a retenu la franchise, le français l'ingénuité.
  childExample: Avec candeur, le Petit Chaperon rouge dit au loup où habite sa grand-mère.
  example: Il croyait toutes les promesses avec une candeur d'enfant.
  plainEtymology: Vient d'un mot latin qui veut dire « blancheur ».
  etymology: Du latin candor, « blancheur éclatante, franchise ».
  etymons: [{ dictId: latin, headword: candor, meaning: blancheur }]
  synonyms: [ingénuité, innocence, naïveté]
  family: [candide, candidement, candidat]
- headword: canicule
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🥵
  levels:
    1: Quand il fait très, très chaud pendant des jours, même la nuit.
    2: Période de très forte chaleur, en été.
    3: Épisode de chaleur intense qui se prolonge jour et nuit.
    4: Chaleur accablante et durable, perçue aujourd'hui comme un danger pour la santé.
    5: Période de chaleur extrême. Elle se définit par la température, la « sécheresse » par le manque d'eau.
    6: Pour les météorologues français, épisode où les températures minimales et maximales dépassent durant au moins trois jours des seuils fixés par département.
    7: Temps des grandes chaleurs, du nom de Sirius, la « petite chienne », qui se levait alors avec le Soleil. Une date du calendrier est devenue un événement climatique.
  childExample: Pendant la canicule, il fait si chaud qu'on ferme les volets toute la journée.
  example: Lors de la canicule d'août 2003, le thermomètre a dépassé quarante degrés.
  plainEtymology: Vient du nom latin d'une étoile de l'été, la « petite chienne ».
  etymology: Du latin canicula, « petite chienne », nom de l'étoile Sirius, diminutif de canis.
  etymons: [{ dictId: latin, headword: canicula, meaning: petite chienne }, { dictId: latin, headword: canis, meaning: chien }]
  synonyms: [chaleur, fournaise]
  family: [caniculaire, canin]
- headword: capitalisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Quand les usines et les magasins appartiennent à des gens qui s'en servent pour gagner de l'argent.
    2: Organisation où les entreprises appartiennent à des personnes privées qui cherchent un bénéfice.
    3: Système économique fondé sur la propriété privée des entreprises et la recherche du profit.
    4: Régime d'initiative privée et de salariat, loué pour son dynamisme et critiqué pour ses inégalités.
    5: Système où le profit est réinvesti pour accroître le capital. Il désigne une organisation de fait, le « libéralisme » une doctrine.
    6: En économie politique, régime d'accumulation privée, que Marx caractérise par l'extraction de la plus-value et Schumpeter par la destruction créatrice.
    7: Ordre économique dominé par le capital. Lancé par ses adversaires au XIXe siècle, le mot devient un concept avec Sombart et Weber ; Braudel le distingue de l'économie de marché.
  childExample: Dans le capitalisme, les usines appartiennent à des personnes et non à l'État.
  example: La guerre froide opposa le capitalisme américain au communisme soviétique.
  plainEtymology: Vient de « capital », l'argent que l'on place pour en gagner davantage.
  etymology: Dérivé de capital, du latin capitalis, formé sur caput, « tête ».
  etymons: [{ dictId: latin, headword: caput, meaning: tête }]
  family: [capital, capitaliste, capitaliser]
- headword: capituler
  partOfSpeech: verb
  minLevel: 4
  emoji: 🏳️
  levels:
    1: Lever le drapeau blanc pour dire « on arrête, vous avez gagné ».
    2: Cesser de se battre et se reconnaître vaincu.
    3: Se rendre à l'ennemi, en parlant d'une armée ou d'une ville.
    4: Abandonner toute résistance, dans des conditions souvent ressenties comme humiliantes.
    5: Déposer les armes ; au figuré, renoncer à sa position. On peut « céder » sur un point, mais on capitule sur le tout.
    6: En droit de la guerre, conclure la reddition d'une troupe ou d'une place ; cet acte militaire diffère de l'armistice, décision politique, distinction cruciale en juin 1940.
    7: Se rendre, mais d'abord négocier un accord chapitre par chapitre. Le faire « sans conditions » aurait donc été, à l'origine, une contradiction dans les termes.
  childExample: Le château n'a plus de vivres, ses soldats doivent capituler et ouvrir les portes.
  example: Encerclée à Sedan, l'armée française dut capituler.
  otherSenses:
    - { minLevel: 4, text: "Finir par céder dans une discussion ou devant une difficulté." }
  plainEtymology: Vient d'un mot latin qui veut dire « chapitre », car on écrivait un accord en plusieurs points.
  etymology: Du latin médiéval capitulare, « faire une convention », de capitulum, « chapitre, article ».
  etymons: [{ dictId: latin, headword: capitulum, meaning: chapitre }]
  synonyms: [céder, abandonner]
  family: [capitulation, récapituler, chapitre]
- headword: caprice
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Quand on crie et qu'on tape du pied pour avoir un jouet tout de suite.
    2: Envie soudaine, que l'on veut voir satisfaite aussitôt.
    3: Désir subit, irréfléchi et passager.
    4: Exigence changeante, qui n'a d'autre raison que l'humeur du moment.
    5: Volonté sans motif ni constance ; au pluriel, variations de la mode ou du ciel. Il est plus impérieux que la « fantaisie ».
    6: Libre saillie de l'imagination. En art, œuvre affranchie des règles, telles les gravures de Goya ou les pièces pour violon de Paganini.
    7: Mouvement imprévisible du vouloir, d'un mot italien signifiant « frisson ». L'âge classique y voyait aussi l'inspiration du poète ; l'usage moderne le renvoie surtout à l'enfance.
  childExample: Mon petit frère fait un caprice et se roule par terre pour avoir un bonbon.
  example: Ce voilier n'était qu'un caprice de milliardaire, oublié au bout d'un mois.
  otherSenses:
    - { minLevel: 4, text: "Au pluriel, changements imprévisibles du temps, de la mode ou du sort." }
  plainEtymology: Vient d'un mot italien qui voulait dire « frisson ».
  etymology: De l'italien capriccio, « frisson », puis « désir soudain ».
  synonyms: [lubie, fantaisie, toquade]
  childSynonyms: [envie]
  family: [capricieux, capricieusement]
- headword: captieux
  partOfSpeech: adjective
  register: formal
  minLevel: 6
  levels:
    1: Se dit de paroles qui ont l'air vraies, mais qui cachent un piège.
    2: Qui cherche à tromper en ayant l'air juste.
    3: Se dit d'un raisonnement qui induit en erreur sous une apparence de vérité.
    4: Agencé avec finesse pour surprendre l'accord de l'interlocuteur.
    5: Qui tend un piège à l'esprit. « Spécieux » ne dénonce que la belle apparence ; ce mot y ajoute le dessein de prendre.
    6: En théorie de l'argumentation, qualifie un sophisme ou une question dont le présupposé compromet celui qui répond, qu'il dise oui ou non.
    7: Propre à abuser. L'image latine est celle de la capture, et Cicéron l'appliquait déjà aux interrogations des dialecticiens, tel l'argument du tas.
  childExample: Le renard tient un discours captieux, qui semble juste mais cache un piège.
  example: Par un raisonnement captieux, le sophiste lui fit admettre le contraire de sa pensée.
  plainEtymology: Vient d'un mot latin de la famille du verbe « attraper ».
  etymology: Du latin captiosus, « trompeur », de captio, « piège », formé sur capere, « prendre ».
  etymons: [{ dictId: latin, headword: captiosus, meaning: trompeur }, { dictId: latin, headword: capere, meaning: prendre }]
  synonyms: [fallacieux, spécieux, insidieux]
  childSynonyms: [trompeur]
  family: [captieusement, capter]
  forms: [captieuse]
- headword: captiver
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Intéresser si fort qu'on ne bouge plus, comme une belle histoire.
    2: Intéresser énormément.
    3: Retenir toute l'attention de quelqu'un.
    4: Tenir sous le charme au point de faire oublier le reste.
    5: S'emparer de l'esprit par l'intérêt. Le verbe n'a pas le pouvoir inquiétant de « fasciner » et laisse la prise physique à « capturer ».
    6: Absorber l'attention. Pour la narratologie, un récit y parvient en retardant une information, ce qui crée le suspense ou la curiosité.
    7: Tenir l'esprit prisonnier. Le sens propre, puis celui d'assujettir, encore classique, se sont effacés ; la langue galante a rendu ces chaînes agréables.
  childExample: Le conteur sait si bien captiver les enfants que personne ne bouge.
  example: Elle a réussi à captiver l'auditoire, suspendu à ses lèvres pendant deux heures.
  plainEtymology: Vient d'un mot latin qui veut dire « faire prisonnier ».
  etymology: Du bas latin captivare, de captivus, « prisonnier ».
  etymons: [{ dictId: latin, headword: captivare, meaning: faire prisonnier }, { dictId: latin, headword: captivus, meaning: prisonnier }]
  synonyms: [passionner, fasciner, subjuguer]
  family: [captivant, captif, captivité]
- headword: caricature
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Dessin rigolo de quelqu'un, avec un nez ou des oreilles énormes.
    2: Portrait qui exagère les traits d'une personne pour faire rire.
    3: Dessin satirique qui grossit les traits caractéristiques de son modèle.
    4: Portrait outré, qui déforme pour révéler un ridicule ou dénoncer un pouvoir.
    5: Représentation chargée ; au figuré, image simpliste et infidèle. Elle s'en prend aux personnes, la « parodie » aux œuvres.
    6: En histoire de la presse, dessin de charge diffusé par la lithographie, arme politique de Philipon et de Daumier, qui changèrent Louis-Philippe en poire.
    7: Portrait « chargé ». Née dans l'entourage des Carrache, elle est l'envers du beau idéal, cherchant dans la déformation une ressemblance plus vraie que l'exactitude.
  childExample: Sur cette caricature, le dessinateur a fait à papa un nez énorme.
  example: Le journal publie une caricature du ministre, affublé d'oreilles démesurées.
  otherSenses:
    - { minLevel: 4, text: "Présentation déformée et trop simple d'une réalité." }
  plainEtymology: Vient d'un mot italien qui veut dire « charger », en mettre trop.
  etymology: De l'italien caricatura, de caricare, « charger », qui remonte au latin carrus, « chariot ».
  etymons: [{ dictId: latin, headword: carrus, meaning: chariot }]
  synonyms: [charge, satire]
  family: [caricaturer, caricatural, caricaturiste]
- headword: carnivore
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🦁
  levels:
    1: Qui mange de la viande, comme le lion.
    2: Qui se nourrit d'autres animaux.
    3: Dont le régime alimentaire se compose surtout de chair.
    4: Qui vit de proies animales ; se dit même de plantes qui piègent les insectes.
    5: Qui mange de la chair. Le mot classe un régime, quand « carnassier » évoque la chasse et la férocité.
    6: En écologie, qualifie un consommateur secondaire ou supérieur, placé dans le réseau trophique au-dessus des herbivores dont il se nourrit.
    7: Mangeur de chair. Devenu le nom d'un ordre de mammifères, le terme s'est dédoublé, si bien que le panda en relève par l'ascendance et non par le régime.
  childExample: Le tigre est carnivore, il mange de la viande.
  example: Ses dents tranchantes prouvent que ce dinosaure était carnivore.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Animal qui mange de la viande." }
  plainEtymology: Vient de deux mots latins qui veulent dire « viande » et « dévorer ».
  etymology: Du latin carnivorus, de caro, « chair », et vorare, « dévorer ».
  etymons: [{ dictId: latin, headword: carnivorus, meaning: mangeur de chair }, { dictId: latin, headword: caro, meaning: chair }, { dictId: latin, headword: vorare, meaning: dévorer }]
  synonyms: [carnassier]
  family: [carné, carnassier, herbivore, omnivore]
- headword: cascade
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Eau d'une rivière qui tombe du haut des rochers.
    2: Chute d'eau, souvent en montagne.
    3: Chute ou suite de chutes d'un cours d'eau.
    4: Eau qui se précipite et rebondit de rocher en rocher, dans la nature ou un jardin.
    5: Chute d'eau, moins massive que la « cataracte » ; au figuré, série d'événements dont chacun entraîne le suivant.
    6: En géomorphologie, saut d'un cours d'eau à une rupture de pente, due à un banc de roche dure ou au débouché d'une vallée glaciaire suspendue.
    7: Chute d'eau. Venu d'Italie au XVIIe siècle, le mot a développé l'idée de rebonds successifs, puis retrouvé au cirque et au cinéma celle de la culbute.
  childExample: L'eau de la cascade tombe du haut du rocher et nous éclabousse.
  example: Le torrent franchit la falaise par une cascade de quarante mètres.
  otherSenses:
    - { minLevel: 2, text: "Scène dangereuse d'un film, comme une chute ou une poursuite." }
    - { minLevel: 4, text: "Suite rapide de faits qui s'enchaînent." }
  plainEtymology: Vient d'un mot italien qui veut dire « tomber ».
  etymology: De l'italien cascata, de cascare, « tomber », qui remonte au latin cadere.
  etymons: [{ dictId: latin, headword: cadere, meaning: tomber }]
  synonyms: [chute, cataracte]
  family: [cascadeur, cascader]
- headword: casse-cou
  partOfSpeech: noun
  gender: both
  register: familiar
  minLevel: 3
  levels:
    1: Enfant qui grimpe et saute partout sans avoir peur de se faire mal.
    2: Personne qui prend des risques sans réfléchir.
    3: Personne qui s'expose au danger par goût ou par imprudence.
    4: Amateur de risques physiques, que l'on gronde avec une pointe d'admiration.
    5: Imprudent qui recherche le péril. Le « cascadeur » calcule ses chutes ; lui se fie à sa chance.
    6: Individu attiré par le danger, dont la psychologie décrit le profil sous le nom de recherche de sensations, trait culminant à l'adolescence.
    7: Personne téméraire. Le composé a d'abord nommé l'endroit où l'on risque de tomber, et servait de cri d'alerte au jeu de colin-maillard.
  childExample: Ce petit casse-cou descend la pente à vélo sans tenir le guidon.
  example: Trois fractures en deux ans n'ont pas assagi ce casse-cou.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Imprudent, ou très risqué." }
    - { minLevel: 5, text: "« Crier casse-cou », avertir quelqu'un d'un danger." }
  plainEtymology: Vient de l'expression « se casser le cou ».
  etymology: Composé de casser et de cou, du latin collum.
  etymons: [{ dictId: latin, headword: collum, meaning: cou }]
  synonyms: [risque-tout, téméraire, imprudent]
  family: [casser, cou]
- headword: casuistique
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Chercher ce qui est bien dans chaque cas, comme « peut-on mentir pour garder une surprise ? ».
    2: Art de décider, cas par cas, ce qui est bien ou mal.
    3: Partie de la morale qui étudie les cas de conscience.
    4: Application des règles morales aux situations particulières, souvent soupçonnée de subtilité complaisante.
    5: Examen des cas où les devoirs se contredisent ; péjorativement, art d'excuser par des distinctions. La « sophistique » fausse le vrai, elle assouplirait le bien.
    6: En éthique appliquée, méthode qui résout un dilemme par comparaison avec des cas exemplaires plutôt que par déduction ; Jonsen et Toulmin l'ont réhabilitée.
    7: Science des cas de conscience, développée pour les confesseurs. Les Provinciales de Pascal, en raillant les accommodements de certains jésuites, l'ont durablement discréditée.
  childExample: Chercher dans quels cas on a le droit de mentir, c'est faire de la casuistique.
  example: Pascal raille la casuistique des jésuites, habile à excuser chaque péché.
  plainEtymology: Vient d'un mot latin qui veut dire « cas ».
  etymology: Dérivé de casuiste, formé sur le latin casus, « événement, cas ».
  etymons: [{ dictId: latin, headword: casus, meaning: cas }]
  family: [casuiste, cas]
- headword: catachrèse
  partOfSpeech: noun
  gender: feminine
  minLevel: 7
  levels:
    1: Quand on emprunte un mot parce qu'il en manque un, comme le « pied » de la table.
    2: Image si habituelle qu'on ne la remarque plus, comme les « ailes » du moulin.
    3: Figure qui détourne un mot de son sens pour nommer une chose sans nom propre.
    4: Métaphore passée dans la langue, qui comble un manque du vocabulaire.
    5: Emploi figuré devenu obligatoire. La « métaphore » vive pourrait se remplacer par un terme propre ; ici, il n'en existe aucun.
    6: Chez Fontanier, trope forcé, par métaphore, métonymie ou synecdoque, qui étend le sens d'un mot et, faute de choix, n'est pas une vraie figure.
    7: Extension d'un mot à ce qui n'a pas de nom, « abus » selon les Anciens. Derrida y voit le régime des concepts philosophiques, privés de sens propre originel.
  childExample: Parler des « bras » d'un fauteuil, c'est faire une catachrèse.
  example: Faute de terme propre, on parle par catachrèse des dents d'une scie.
  plainEtymology: Vient d'un mot grec qui veut dire « emploi abusif ».
  etymology: Du latin catachresis, emprunté au grec κατάχρησις, « emploi abusif d'un mot ».
  etymons: [{ dictId: latin, headword: catachresis, meaning: emploi impropre }, { dictId: greek, headword: κατάχρησις, meaning: abus }]
  family: [catachrétique]
- headword: catalyseur
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  emoji: 🧪
  levels:
    1: Produit qu'on ajoute à un mélange pour qu'il se transforme plus vite.
    2: Substance qui aide une transformation chimique à se faire plus vite.
    3: Substance qui accélère une réaction chimique sans être consommée.
    4: Espèce qui, même en petite quantité, hâte une réaction et se retrouve intacte à la fin.
    5: Accélérateur d'une réaction ; au figuré, personne ou fait qui précipite une évolution déjà en germe, sans en être la « cause ».
    6: En cinétique chimique, espèce qui ouvre un chemin réactionnel de moindre énergie d'activation, sans déplacer l'équilibre ; les enzymes jouent ce rôle chez les vivants.
    7: Agent qui active une transformation sans s'y épuiser. Berzelius, qui nomma la catalyse, supposait une force spéciale ; Ostwald ramena le phénomène à une question de vitesse.
  childExample: Le chimiste ajoute un catalyseur pour que le mélange se transforme plus vite.
  example: Le platine sert de catalyseur, il accélère la réaction et en ressort intact.
  otherSenses:
    - { minLevel: 5, text: "Personne ou événement qui déclenche ou accélère un changement." }
  plainEtymology: Vient d'un mot grec qui veut dire « défaire, dissoudre ».
  etymology: Dérivé de catalyser, de catalyse, pris au grec κατάλυσις, « dissolution ».
  etymons: [{ dictId: greek, headword: κατάλυσις, meaning: dissolution }]
  synonyms: [accélérateur]
  family: [catalyse, catalyser, catalytique]
- headword: cathédrale
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: ⛪
  levels:
    1: Très grande église, souvent avec de hautes tours, comme Notre-Dame de Paris.
    2: Église principale d'une région, où se trouve l'évêque.
    3: Église où siège l'évêque d'un diocèse.
    4: Église épiscopale, qui évoque surtout les grands chantiers gothiques des villes médiévales.
    5: Église mère d'un diocèse, quelle que soit sa taille, « basilique » étant un titre d'honneur ; au figuré, œuvre immense et savamment bâtie.
    6: En histoire de l'art, église de l'évêque, desservie par un chapitre de chanoines ; Duby y voit le monument de l'essor urbain, succédant au monastère rural.
    7: Église qui abrite la chaire épiscopale, d'où son nom, d'abord adjectif. Le romantisme, avec Hugo, en a fait un livre de pierre et l'œuvre d'un peuple.
  childExample: Notre-Dame de Paris est une cathédrale avec deux grandes tours.
  example: L'évêque célèbre la messe de Pâques dans la cathédrale de Chartres.
  plainEtymology: Vient d'un mot grec qui veut dire « siège », celui de l'évêque.
  etymology: De église cathédrale, adjectif formé sur le latin cathedra, « siège », du grec καθέδρα.
  etymons: [{ dictId: latin, headword: cathedra, meaning: siège }, { dictId: greek, headword: καθέδρα, meaning: siège }]
  family: [cathèdre, chaire, chaise]
- headword: causalité
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Quand une chose en fait arriver une autre, comme un domino qui fait tomber le suivant.
    2: Lien entre une cause et ce qu'elle provoque.
    3: Rapport qui unit une cause à son effet.
    4: Relation par laquelle un fait en produit un autre, au lieu de seulement le précéder.
    5: Lien de production entre phénomènes. La « corrélation » constate qu'ils varient ensemble, et la « finalité » les explique par un but.
    6: Rapport de cause à effet. En droit de la responsabilité, il doit être établi entre le fait générateur et le dommage pour ouvrir droit à réparation.
    7: Connexion nécessaire de la cause et de l'effet. Hume n'y trouve qu'une conjonction constante et une habitude ; Kant en fait une catégorie sans laquelle l'expérience serait impossible.
  childExample: Le soleil fait fondre la glace, il y a entre les deux un lien de causalité.
  example: Une corrélation ne suffit pas à établir un lien de causalité.
  plainEtymology: Vient du mot « cause ».
  etymology: Dérivé de causal, d'après le latin scolastique causalitas, de causa, « cause ».
  etymons: [{ dictId: latin, headword: causa, meaning: cause }]
  family: [cause, causal, causer]
- headword: caustique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui se moque avec des mots drôles, mais qui font mal.
    2: Qui est moqueur et blessant.
    3: Mordant dans la plaisanterie ou la critique.
    4: Dont l'esprit attaque les ridicules avec une précision cruelle.
    5: Qui ronge les tissus et, au figuré, l'amour-propre. Plus agressif qu'« ironique », il suppose plus de finesse que « sarcastique ».
    6: Qui brûle, par la parole ou par contact. La toxicologie le dit des acides et des bases fortes, comme la soude, qui détruisent peau et muqueuses.
    7: D'une raillerie brûlante. Pris à la chirurgie, qui cautérisait avec de telles substances, le mot s'accorde à l'idée ancienne d'une satire qui blesse pour guérir.
  childExample: Avec son humour caustique, mon cousin fait rire, mais il vexe tout le monde.
  example: L'esprit caustique de Voltaire lui valut autant d'ennemis que de rieurs.
  otherSenses:
    - { minLevel: 4, text: "Se dit d'un produit qui attaque et brûle la peau." }
  plainEtymology: Vient d'un mot grec qui veut dire « qui brûle ».
  etymology: Du latin causticus, emprunté au grec καυστικός, « brûlant ».
  etymons: [{ dictId: latin, headword: causticus, meaning: brûlant }, { dictId: greek, headword: καυστικός, meaning: brûlant }]
  synonyms: [mordant, corrosif, acerbe]
  childSynonyms: [moqueur]
  family: [causticité, encaustique, cautériser]
- headword: cauteleux
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  levels:
    1: Qui fait le gentil tout doucement pour mieux tromper, comme le renard des fables.
    2: Qui est à la fois méfiant, rusé et hypocrite.
    3: Qui agit avec une prudence mêlée de ruse.
    4: Dont les manières douces et précautionneuses cachent un calcul.
    5: Habile avec dissimulation. Il joint la réserve du « circonspect » à la fausseté du « sournois » et ne s'avance jamais à découvert.
    6: D'une ruse feutrée. Dans le portrait réaliste, l'épithète signale l'intrigant subalterne, dont la voix et le regard oblique sont censés trahir l'âme.
    7: Prudent jusqu'à la fourberie. La « cautèle » fut une simple précaution, sens conservé par le droit canonique ; l'usage a conclu de l'excès de garanties à la mauvaise foi.
  childExample: D'un air cauteleux, le renard s'approche tout doucement et complimente la poule.
  example: Cet intendant cauteleux multipliait les courbettes tout en volant son maître.
  plainEtymology: Vient d'un mot latin qui veut dire « prudence ».
  etymology: Dérivé de cautèle, du latin cautela, « précaution », de cavere, « prendre garde ».
  etymons: [{ dictId: latin, headword: cautela, meaning: précaution }, { dictId: latin, headword: cavere, meaning: prendre garde }]
  synonyms: [sournois, hypocrite, patelin]
  childSynonyms: [rusé]
  family: [cautèle, cauteleusement, précaution]
  forms: [cauteleuse]
- headword: cautionner
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Montrer qu'on est d'accord avec ce que fait quelqu'un, en restant de son côté.
    2: Soutenir une action en montrant qu'on l'approuve.
    3: Donner son appui moral à une personne, à une idée ou à un acte.
    4: Couvrir de son autorité une conduite contestable, ne serait-ce que par son silence.
    5: Se porter garant, financièrement ou moralement. « Approuver » exprime un avis ; ce verbe met en jeu le crédit de celui qui parle.
    6: En droit des sûretés, s'obliger envers un créancier à payer la dette d'autrui en cas de défaillance ; l'engagement est accessoire de l'obligation principale.
    7: Répondre de quelqu'un ou de quelque chose. Passé du contrat à la morale publique, le verbe s'emploie surtout dans le refus, tant il suggère désormais la complicité.
  childExample: Je ne veux pas cautionner ta tricherie en faisant comme si c'était bien.
  example: Elle a démissionné pour ne pas cautionner par sa présence une politique qu'elle réprouve.
  otherSenses:
    - { minLevel: 5, text: "S'engager à payer la dette de quelqu'un s'il ne le fait pas." }
  plainEtymology: Vient de « caution », d'un mot latin qui veut dire « précaution ».
  etymology: Dérivé de caution, du latin cautio, « précaution, garantie ».
  etymons: [{ dictId: latin, headword: cautio, meaning: garantie }]
  synonyms: [approuver, soutenir, avaliser]
  family: [caution, cautionnement, précaution]
- headword: céder
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Finir par dire oui, après avoir longtemps dit non.
    2: Arrêter de résister.
    3: Cesser de s'opposer à une personne, à une pression ou à une envie.
    4: Se laisser fléchir, par lassitude, par faiblesse ou par sagesse.
    5: Plier devant une force, en parlant d'un être ou d'une digue. Ce n'est pas « consentir », car la volonté peut rester contraire.
    6: Abandonner sa position ou son droit. En droit des affaires, c'est transférer à autrui une créance, un bail ou des parts sociales.
    7: Ne plus résister, d'après un verbe latin signifiant « s'en aller ». L'idée de mouvement demeure dans « accéder » et « précéder » ; le simple n'a gardé que le recul.
  childExample: Tu peux pleurer, maman a dit non et ne va pas céder.
  example: Le gouvernement refuse de céder au chantage.
  otherSenses:
    - { minLevel: 2, text: "Laisser à quelqu'un ce que l'on avait, par exemple sa place." }
    - { minLevel: 3, text: "Se rompre sous un poids ou une poussée." }
    - { minLevel: 4, text: "Vendre un bien ou un commerce." }
  plainEtymology: Vient d'un mot latin qui veut dire « s'en aller, reculer ».
  etymology: Du latin cedere, « aller, se retirer ».
  etymons: [{ dictId: latin, headword: cedere, meaning: se retirer }]
  synonyms: [capituler, fléchir, plier]
  family: [cession, concéder, accéder]
- headword: célèbre
  partOfSpeech: adjective
  minLevel: 2
  levels:
    1: Que tout le monde connaît, comme la tour Eiffel.
    2: Connu de très nombreuses personnes.
    3: Dont le nom est largement répandu.
    4: Dont on parle partout et depuis longtemps, en bien ou en mal.
    5: De grande renommée. Un criminel peut l'être, tandis qu'« illustre » suppose le mérite et « réputé » l'estime des connaisseurs.
    6: Connu d'un vaste public anonyme. L'histoire culturelle distingue cet état, entretenu par les médias du vivant de la personne, de la gloire, surtout posthume.
    7: Renommé. Le latin le disait d'un lieu fréquenté ou d'une fête courue, sens que garde « célébrer » ; de la foule assemblée, on est passé au nom partout répété.
  childExample: Ce chanteur est si célèbre que tout le monde le reconnaît dans la rue.
  example: Inconnue la veille, elle devint célèbre dans le monde entier grâce à ce film.
  plainEtymology: Vient d'un mot latin qui veut dire « où il y a beaucoup de monde ».
  etymology: Du latin celeber, « fréquenté », puis « renommé ».
  etymons: [{ dictId: latin, headword: celeber, meaning: fréquenté }]
  synonyms: [connu, renommé, fameux, illustre]
  family: [célébrité, célébrer, célébrissime]
- headword: céleste
  partOfSpeech: adjective
  minLevel: 4
  emoji: 🌌
  levels:
    1: Qui est dans le ciel, comme la Lune et les étoiles.
    2: Qui appartient au ciel.
    3: Relatif au ciel et à l'espace où se trouvent les astres.
    4: Qui vient du ciel, vu comme firmament ou comme séjour divin.
    5: Du ciel, par opposition à « terrestre » ; par hyperbole, d'une beauté surnaturelle. « Aérien » ne dépasse pas l'atmosphère, « spatial » relève de la technique.
    6: Relatif aux astres. L'astronomie nomme ainsi la sphère fictive où elle les repère et la mécanique qui, avec Laplace, calcule leurs mouvements.
    7: Qui est du ciel. Les sens physique et religieux n'en faisaient qu'un dans le cosmos ancien ; Newton les a disjoints en soumettant les astres aux lois d'ici-bas.
  childExample: La Lune est le corps céleste le plus proche de nous.
  example: Loin des villes, des milliers d'étoiles constellent la voûte céleste.
  otherSenses:
    - { minLevel: 4, text: "Qui appartient à Dieu ou au paradis ; merveilleusement beau." }
  plainEtymology: Vient du mot latin qui veut dire « ciel ».
  etymology: Du latin caelestis, de caelum, « ciel ».
  etymons: [{ dictId: latin, headword: caelestis, meaning: du ciel }, { dictId: latin, headword: caelum, meaning: ciel }]
  synonyms: [astral, cosmique]
  family: [ciel, célesta]
- headword: cénacle
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 7
  levels:
    1: Petit groupe d'amis poètes ou peintres qui se retrouvent entre eux.
    2: Petit groupe d'artistes ou de savants qui ont les mêmes idées.
    3: Cercle restreint d'écrivains, d'artistes ou de penseurs.
    4: Réunion fermée d'initiés, unis par une admiration ou une doctrine commune.
    5: Groupe choisi rassemblé autour d'un maître. Moins mondain que le « salon », il n'a pas l'esprit d'intrigue de la « coterie ».
    6: En histoire littéraire, réunion privée de pairs qui se lisent leurs œuvres, dont le modèle est le groupe romantique formé autour de Nodier, puis de Hugo.
    7: Cercle d'élus. Nom de la salle de la Cène, il fut repris par les romantiques, qui transféraient ainsi à l'art la ferveur des apôtres.
  childExample: Les cinq poètes forment un cénacle où personne d'autre ne peut entrer.
  example: Le jeune Hugo réunissait chez lui un cénacle de poètes et de peintres.
  otherSenses:
    - { minLevel: 6, text: "Salle où Jésus prit son dernier repas avec ses disciples." }
  plainEtymology: Vient d'un mot latin qui veut dire « salle à manger ».
  etymology: Du latin cenaculum, « salle à manger », de cena, « dîner ».
  etymons: [{ dictId: latin, headword: cenaculum, meaning: salle à manger }, { dictId: latin, headword: cena, meaning: dîner }]
  synonyms: [cercle, chapelle, club]
  childSynonyms: [club]
  family: [cène]
- headword: censure
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  emoji: 🤐
  levels:
    1: Quand un chef interdit un livre ou un film parce qu'il ne lui plaît pas.
    2: Interdiction de publier ou de montrer certaines choses.
    3: Contrôle exercé par une autorité sur les écrits et les spectacles, qu'elle peut couper ou interdire.
    4: Limitation de l'expression au nom de l'ordre, de la morale ou de la religion.
    5: Examen préalable des publications et, par extension, toute entrave à la parole. Au sens strict, elle prévient, alors que la « répression » punit après coup.
    6: Contrôle qui interdit d'exprimer. Chez Freud, fonction qui barre aux désirs inconscients l'accès à la conscience et les oblige à se déguiser dans le rêve.
    7: Police des écrits. Magistrature romaine chargée du recensement et des mœurs, elle a signifié blâme et critique, valeur que conserve la motion parlementaire.
  childExample: À cause de la censure, le journal n'a pas le droit de critiquer le roi.
  example: Pour échapper à la censure, les philosophes se faisaient imprimer en Hollande.
  otherSenses:
    - { minLevel: 4, text: "« Motion de censure », vote par lequel les députés peuvent renverser le gouvernement." }
  plainEtymology: Vient du nom d'un magistrat romain qui surveillait la conduite des citoyens.
  etymology: Du latin censura, « charge de censeur, jugement », de censere, « évaluer ».
  etymons: [{ dictId: latin, headword: censura, meaning: charge de censeur }, { dictId: latin, headword: censere, meaning: évaluer }]
  synonyms: [interdiction, contrôle]
  family: [censurer, censeur, autocensure]
- headword: certitude
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand on est tout à fait sûr, comme de son propre prénom.
    2: Sentiment d'être sûr de quelque chose.
    3: État de l'esprit qui tient une chose pour vraie sans aucun doute.
    4: Assurance entière, qui peut reposer sur des preuves ou n'être qu'une illusion.
    5: Adhésion excluant le doute. Elle qualifie celui qui juge, la « vérité » ce qui est jugé ; la « conviction » admet mieux le débat.
    6: En théorie de la connaissance, degré maximal de l'assentiment ; les classiques la disent morale quand elle suffit pour agir, métaphysique quand le contraire est inconcevable.
    7: Assurance du vrai. Descartes la cherche dans le cogito, au terme du doute ; Wittgenstein la situe dans des évidences pratiques sans lesquelles on ne pourrait même pas douter.
  childExample: J'ai la certitude d'avoir fermé la porte, je n'ai aucun doute.
  example: L'analyse génétique a changé les soupçons en certitude.
  otherSenses:
    - { minLevel: 4, text: "Fait dont on ne peut pas douter." }
  plainEtymology: Vient d'un mot latin qui veut dire « sûr ».
  etymology: Du bas latin certitudo, de certus, « décidé, sûr ».
  etymons: [{ dictId: latin, headword: certitudo, meaning: assurance }, { dictId: latin, headword: certus, meaning: sûr }]
  synonyms: [conviction, assurance]
  family: [certain, incertitude, certifier, certes]
- headword: césure
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Petite pause qu'on fait au milieu d'une ligne de poème.
    2: Endroit où un vers se partage en deux.
    3: Coupe principale d'un vers, placée après une syllabe accentuée.
    4: Articulation qui sépare les hémistiches et met en valeur les mots qui la bordent.
    5: Frontière fixe à l'intérieur du vers, quand les « coupes » sont mobiles ; au figuré, rupture entre deux périodes.
    6: En métrique, limite entre les deux parties d'un vers composé, sans pause obligée ; on la dit épique lorsqu'un e muet non compté la précède.
    7: Division intérieure du vers. Fin de mot au sein d'un pied chez les Anciens, elle devient avec Boileau un repos du sens, que les romantiques s'emploient à déjouer.
  childExample: En récitant, je marque la césure, une petite pause au milieu du vers.
  example: Dans l'alexandrin classique, la césure tombe après la sixième syllabe.
  otherSenses:
    - { minLevel: 4, text: "Interruption volontaire des études pendant quelques mois ou un an." }
    - { minLevel: 5, text: "Coupure d'un mot en fin de ligne." }
  plainEtymology: Vient d'un mot latin qui veut dire « coupure ».
  etymology: Du latin caesura, « coupure », de caedere, « couper ».
  etymons: [{ dictId: latin, headword: caesura, meaning: coupure }, { dictId: latin, headword: caedere, meaning: couper }]
  synonyms: [coupe, pause]
