- headword: thèse
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Idée que tu défends en donnant tes raisons, comme « la récréation devrait durer plus longtemps ».
    2: Opinion que l'on cherche à prouver.
    3: Position que l'on tient pour vraie et que l'on soutient par des arguments.
    4: Affirmation centrale d'un texte argumentatif, qui engage son auteur et appelle la contradiction.
    5: Proposition qu'on s'engage à défendre. Elle est affirmée, tandis que l'« hypothèse » est supposée et que le « thème » n'est que le sujet traité.
    6: En dialectique, position initiale à laquelle s'oppose une antithèse ; dans les antinomies de Kant, l'une et l'autre se démontrent avec une égale rigueur.
    7: Action de poser, en grec, puis question générale des rhéteurs, elle fut la proposition défendue dans la dispute universitaire avant de nommer l'ouvrage du futur docteur.
  childExample: Pour défendre sa thèse, Lina donne trois bons arguments.
  example: L'auteur soutient la thèse selon laquelle le luxe corrompt les mœurs.
  otherSenses:
    - { minLevel: 4, text: "Long travail de recherche présenté pour obtenir un doctorat." }
  plainEtymology: Vient d'un mot grec qui veut dire « action de poser ».
  etymology: Du latin thesis, pris au grec θέσις, « action de poser, proposition ».
  etymons: [{ dictId: latin, headword: thesis, meaning: proposition }, { dictId: greek, headword: θέσις, meaning: action de poser }]
  synonyms: [position, opinion, théorie]
  childSynonyms: [idée, avis]
  family: [antithèse, hypothèse, synthèse, thésard]
- headword: thuriféraire
  partOfSpeech: noun
  gender: both
  register: formal
  minLevel: 7
  levels:
    1: Personne qui répète partout que son chef est le plus beau et le plus fort.
    2: Personne qui fait sans cesse des compliments exagérés sur quelqu'un.
    3: Personne qui loue sans mesure un puissant ou une doctrine.
    4: Admirateur zélé, dont les éloges publics ont perdu tout esprit critique.
    5: Porteur d'encensoir et, au figuré, louangeur attitré. Il célèbre son idole devant les autres, alors que le « flagorneur » la flatte en face.
    6: Dans la liturgie, servant chargé de l'encens ; dans la polémique, nom donné au partisan d'un homme ou d'un régime pour assimiler son adhésion à un culte.
    7: Ce nom du clerc qui porte l'encens a suivi la pente du verbe « encenser », l'hommage réservé à Dieu devenant, adressé aux hommes, une flatterie servile.
  childExample: Ce thuriféraire répète partout que le roi est un génie.
  example: Infatigable thuriféraire du régime, il encensait le dictateur dans chaque éditorial.
  otherSenses:
    - { minLevel: 7, text: "Personne qui porte l'encensoir pendant une cérémonie religieuse." }
  plainEtymology: Vient de mots latins qui veulent dire « porteur d'encens ».
  etymology: Du latin médiéval thuriferarius, formé sur tus, « encens », et ferre, « porter ».
  etymons: [{ dictId: latin, headword: tus, meaning: encens }, { dictId: latin, headword: ferre, meaning: porter }]
  synonyms: [adulateur, laudateur, flatteur]
  childSynonyms: [flatteur]
- headword: tintamarre
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Grand bruit qui casse les oreilles, comme quand on tape sur des casseroles.
    2: Mélange de bruits très forts et désagréables.
    3: Ensemble de bruits éclatants et discordants.
    4: Vacarme désordonné, plus étourdissant que menaçant, et parfois joyeux.
    5: Bruit discordant et, au figuré, publicité tapageuse. Il est fait de sons éclatants, quand le « brouhaha » est une rumeur confuse de voix.
    6: Grand bruit collectif ; en Acadie, défilé du 15 août où l'on affirme, à coups de casseroles et de crécelles, la présence d'un peuple.
    7: Bâti sur « tinter », ce nom du vacarme fut expliqué par Pasquier comme le bruit de vignerons frappant leur houe, la marre, récit pittoresque mais invérifiable.
  childExample: Les petits tapent sur des casseroles, quel tintamarre !
  example: Le cortège de la noce passa dans un tintamarre de klaxons et de ferraille.
  plainEtymology: Vient du verbe « tinter », sonner comme une cloche.
  etymology: Formé, avec une finale obscure, sur tinter, qui remonte au latin tinnire, « sonner ».
  etymons: [{ dictId: latin, headword: tinnire, meaning: sonner }]
  synonyms: [vacarme, tapage, charivari]
  family: [tinter, tintement]
- headword: tirade
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Au théâtre, moment où un acteur parle très longtemps sans que les autres le coupent.
    2: Long passage qu'un personnage dit sans s'arrêter.
    3: Longue réplique qu'un personnage adresse à un autre sans être interrompu.
    4: Long développement dit d'un trait, morceau de bravoure à la scène, discours emphatique dans la vie.
    5: Longue suite ininterrompue de phrases ou de vers. Elle a un destinataire présent, à la différence du « monologue ».
    6: En dramaturgie classique, réplique étendue, ordonnée comme un discours d'orateur, qui sert à plaider ou à raconter et contraste avec l'échange vers à vers de la stichomythie.
    7: Le mot a signifié ce qu'on fait d'une seule traite ; appliqué au long couplet de théâtre, il devient chez les romantiques un grief contre l'éloquence de la tragédie.
  childExample: L'acteur récite sa longue tirade, et les autres l'écoutent sans l'interrompre.
  example: Cyrano écrase le vicomte avec la célèbre tirade du nez.
  plainEtymology: Vient du verbe « tirer », car on la dit d'un seul trait.
  etymology: Dérivé de tirer avec le suffixe -ade.
  synonyms: [couplet, discours]
  family: [tirer]
- headword: tohu-bohu
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Grand désordre plein de bruit, comme quand toute l'école sort en même temps.
    2: Agitation bruyante où tout le monde bouge et parle à la fois.
    3: Confusion de mouvements et de bruits.
    4: Tumulte désordonné dans lequel on ne distingue plus rien ni personne.
    5: Désordre bruyant d'une foule ou, au figuré, des idées. Ajoute le mouvement au « brouhaha », et le bruit au « pêle-mêle ».
    6: Confusion générale ; en exégèse, état de la terre informe et vide au deuxième verset de la Genèse, avant la séparation des éléments.
    7: La formule hébraïque évoquait un désert sans forme ; ses sonorités redoublées ont entraîné le mot français du chaos primordial vers le désordre, puis le vacarme.
  childExample: À la sonnerie, tout le monde crie et se bouscule dans un grand tohu-bohu.
  example: Dans le tohu-bohu du départ, parmi les cris et les valises, on oublia le chat.
  plainEtymology: Vient de mots hébreux de la Bible qui décrivent le monde avant sa mise en ordre.
  etymology: De l'hébreu tohu wa-bohu, « informe et vide », qui décrit la terre au début de la Genèse.
  synonyms: [tumulte, remue-ménage, charivari]
  childSynonyms: [chahut, désordre]
- headword: tolérance
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Accepter qu'un camarade ne pense pas, ne mange pas ou ne s'habille pas comme toi.
    2: Respect des idées et des façons de vivre différentes des nôtres.
    3: Attitude qui reconnaît à autrui la liberté d'avoir d'autres opinions ou d'autres croyances.
    4: Disposition à laisser s'exprimer ce que l'on désapprouve, sans renoncer à ses propres convictions.
    5: Acceptation de ce qu'on pourrait vouloir empêcher. Elle suppose un désaccord, contrairement à l'« indifférence », et accorde moins que la « reconnaissance ».
    6: En philosophie politique, abstention de contraindre les consciences, défendue par Locke et Bayle ; Popper note qu'illimitée, elle se livre à ses ennemis.
    7: Au temps des guerres de Religion, c'était supporter un mal qu'on ne pouvait extirper ; les Lumières ont changé cette concession en vertu, celle du respect des convictions d'autrui.
  childExample: La tolérance, c'est respecter ceux qui ne pensent pas comme nous.
  example: Contre le fanatisme, Voltaire plaida pour la tolérance entre les religions.
  otherSenses:
    - { minLevel: 4, text: "Écart admis par rapport à une règle ou à une mesure." }
    - { minLevel: 5, text: "Capacité de l'organisme à supporter une substance." }
  plainEtymology: Vient d'un verbe latin qui veut dire « supporter ».
  etymology: Du latin tolerantia, « endurance », de tolerare, « supporter ».
  etymons: [{ dictId: latin, headword: tolerantia, meaning: endurance }, { dictId: latin, headword: tolerare, meaning: supporter }]
  synonyms: [ouverture, indulgence, compréhension]
  family: [tolérer, tolérant, intolérance]
- headword: tolérer
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Laisser faire sans être vraiment d'accord, comme quand maman laisse le chien sur le canapé.
    2: Accepter une chose que l'on pourrait interdire.
    3: Ne pas empêcher ce que l'on n'approuve pas.
    4: Fermer les yeux sur un écart, par indulgence ou par lassitude, en gardant le droit de sévir.
    5: Laisser subsister ce qui déplaît. Ne confère aucun droit, à la différence d'« autoriser », et suppose un pouvoir que n'a pas celui qui « subit ».
    6: Laisser faire par simple complaisance ; en droit civil, le propriétaire qui souffre ainsi le passage d'un voisin ne lui ouvre ni possession ni prescription.
    7: Porter un fardeau, en latin ; le verbe dit l'acceptation d'un mal avec une condescendance que Mirabeau dénonçait en 1789, réclamant pour les cultes la liberté.
  childExample: La maîtresse veut bien tolérer quelques chuchotements, mais pas les cris.
  example: Sans l'autoriser, la mairie se contente de tolérer le stationnement sur la place.
  otherSenses:
    - { minLevel: 4, text: "Supporter un médicament ou un aliment sans réaction fâcheuse." }
  plainEtymology: Vient d'un verbe latin qui veut dire « supporter ».
  etymology: Du latin tolerare, « porter, endurer ».
  etymons: [{ dictId: latin, headword: tolerare, meaning: endurer }]
  synonyms: [admettre, supporter, accepter]
  family: [tolérance, tolérant, tolérable, intolérable]
- headword: topos
  partOfSpeech: noun
  gender: masculine
  minLevel: 7
  forms: [topoï]
  levels:
    1: Ce qu'on retrouve dans plein d'histoires, comme la princesse enfermée dans une tour.
    2: Idée ou scène qui revient dans de très nombreux livres.
    3: Thème ou situation traditionnels que les écrivains reprennent d'une œuvre à l'autre.
    4: Motif hérité que le lecteur reconnaît, et dont chaque auteur propose sa variation.
    5: Lieu commun littéraire ou argumentatif. Terme descriptif, il vise un contenu, tandis que « cliché » blâme une expression usée.
    6: En histoire littéraire, depuis Curtius, schéma de pensée ou de description transmis de l'Antiquité aux lettres européennes, tels le lieu agréable ou le monde renversé.
    7: Chez Aristote, « lieu » où l'orateur trouve une forme d'argument ; ces cadres vides se sont remplis de développements tout faits, d'où le sens moderne de motif récurrent.
  childExample: La princesse enfermée dans une tour est un topos des contes.
  example: La rencontre au bal est un topos du roman d'amour, repris de siècle en siècle.
  plainEtymology: C'est un mot grec qui veut dire « lieu ».
  etymology: Du grec τόπος, « lieu », en rhétorique « source d'arguments ».
  etymons: [{ dictId: greek, headword: τόπος, meaning: lieu }]
  synonyms: [lieu commun, motif, poncif]
  family: [topique, topographie, utopie]
- headword: torpeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand on est tout mou et à moitié endormi, comme par une grosse chaleur.
    2: État où le corps et l'esprit fonctionnent au ralenti.
    3: Engourdissement général qui diminue l'activité et la sensibilité.
    4: Lourde somnolence où la volonté s'enlise, tantôt douce, tantôt accablante.
    5: Engourdissement d'un être et, au figuré, inertie d'une société. Elle gagne lentement, alors que la « stupeur » frappe d'un coup.
    6: En physiologie animale, baisse réversible du métabolisme et de la température, par laquelle colibris et chauves-souris épargnent leur énergie pendant quelques heures.
    7: Le nom latin de l'engourdissement, parent de celui de la torpille, poisson qui paralyse, servait aussi aux moralistes chrétiens pour la langueur de l'âme née de l'acédie.
  childExample: Il fait si chaud que le chat, à moitié endormi, ne sort pas de sa torpeur.
  example: Un coup de sonnette le tira de la torpeur où l'avait plongé la canicule.
  plainEtymology: Vient d'un mot latin qui veut dire « engourdissement ».
  etymology: Du latin torpor, de torpere, « être engourdi ».
  etymons: [{ dictId: latin, headword: torpor, meaning: engourdissement }, { dictId: latin, headword: torpere, meaning: être engourdi }]
  synonyms: [engourdissement, somnolence, léthargie]
  family: [torpide, torpille]
- headword: torrent
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Eau qui descend la montagne à toute vitesse en sautant sur les rochers.
    2: Cours d'eau de montagne, rapide et agité.
    3: Cours d'eau à forte pente, au débit irrégulier et aux crues brutales.
    4: Eau impétueuse qui dévale en emportant tout, image d'une force impossible à contenir.
    5: Cours d'eau violent et, au figuré, flot de larmes ou d'injures. Il peut tarir entre deux crues, à la différence de la « rivière », plus égale.
    6: En géomorphologie, écoulement de montagne organisé en trois parties, bassin de réception, chenal et cône de déjection, où se déposent les matériaux arrachés.
    7: Participe latin signifiant brûlant, puis bouillonnant, il a nommé l'eau impétueuse, et fourni aux rhéteurs l'image de l'éloquence qui entraîne l'auditeur.
  childExample: Le torrent dévale la montagne en bondissant sur les rochers.
  example: Grossi par la fonte des neiges, le torrent a emporté la passerelle de l'alpage.
  otherSenses:
    - { minLevel: 3, text: "Grande quantité qui se déverse avec force, de pluie, de larmes ou de paroles." }
  plainEtymology: Vient d'un mot latin qui veut dire « brûlant, bouillonnant ».
  etymology: Du latin torrens, « brûlant, impétueux », participe de torrere, « dessécher, brûler ».
  etymons: [{ dictId: latin, headword: torrens, meaning: impétueux }, { dictId: latin, headword: torrere, meaning: brûler }]
  synonyms: [gave]
  family: [torrentiel, torrentueux]
- headword: totalitarisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Quand les chefs d'un pays veulent tout commander, même ce que les gens lisent et pensent.
    2: Dictature qui surveille et dirige toute la vie des habitants.
    3: Régime à parti unique qui soumet la société entière par la propagande et la terreur.
    4: Système qui abolit la vie privée et prétend forger un homme nouveau au nom d'une idéologie.
    5: Domination d'un parti-État sur tous les domaines de l'existence. Il exige l'adhésion, alors que l'« autoritarisme » se contente de l'obéissance.
    6: Chez Hannah Arendt, régime inédit, réalisé par le nazisme et le stalinisme, qui domine des masses atomisées par l'idéologie et la terreur, et dont le camp est l'institution centrale.
    7: Lancée par les antifascistes italiens des années 1920 et revendiquée par Mussolini, l'idée d'un pouvoir absorbant toute la société devint pendant la guerre froide une catégorie comparative disputée.
  childExample: Sous le totalitarisme, l'État veut tout contrôler, même les pensées.
  example: Dans 1984, Orwell peint un totalitarisme qui régit jusqu'à la langue et à la mémoire.
  plainEtymology: Vient de « total », car ce pouvoir veut tout contrôler.
  etymology: Dérivé de totalitaire, de l'italien totalitario, qui remonte au latin totus, « tout entier ».
  etymons: [{ dictId: latin, headword: totus, meaning: tout entier }]
  synonyms: [dictature]
  family: [totalitaire, total, totalité]
- headword: tourment
  partOfSpeech: noun
  gender: masculine
  register: formal
  minLevel: 4
  levels:
    1: Très gros souci qui fait mal au cœur et empêche de dormir.
    2: Grande inquiétude ou grande peine qui ne laisse pas de repos.
    3: Vive souffrance morale qui se prolonge.
    4: Douleur intérieure qui harcèle l'esprit, née du doute, du remords ou de la jalousie.
    5: Souffrance obsédante, ou ce qui la cause. Il agite celui qu'il frappe, tandis que le « chagrin » l'abat.
    6: Dans la lyrique amoureuse héritée de Pétrarque, souffrance que l'amant déplore et chérit à la fois, d'où son alliance constante avec l'épithète « doux ».
    7: Machine à cordes tordues, puis instrument de torture en latin, il a désigné le supplice du corps avant celui de l'âme, s'affaiblissant moins que « gêne », de sens voisin.
  childExample: Ne pas savoir où est son chien est un tourment qui l'empêche de dormir.
  example: La jalousie lui était un tourment de chaque instant.
  plainEtymology: Vient d'un verbe latin qui veut dire « tordre ».
  etymology: Du latin tormentum, « instrument de torture, souffrance », de torquere, « tordre ».
  etymons: [{ dictId: latin, headword: tormentum, meaning: torture }, { dictId: latin, headword: torquere, meaning: tordre }]
  synonyms: [supplice, torture, angoisse]
  childSynonyms: [souci, peine]
  family: [tourmenter, tourmente, tourmenté]
- headword: tradition
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Ce qu'on refait comme nos grands-parents, par exemple manger la galette en janvier.
    2: Habitude ancienne qui se transmet des parents aux enfants.
    3: Ensemble d'usages, de récits et de croyances transmis de génération en génération.
    4: Héritage auquel un groupe reste fidèle parce qu'il y reconnaît son identité, et que l'ancienneté rend respectable.
    5: Transmission d'un héritage, et cet héritage même. Elle se réclame consciemment du passé, alors que la « coutume » se suit sans y penser.
    6: Pratique tenue pour héritée ; Hobsbawm et Ranger ont montré que beaucoup sont des inventions récentes, destinées à légitimer une nation ou un pouvoir.
    7: Remise d'une chose en droit romain, et doublet de « trahison », le mot a désigné la doctrine transmise à côté de l'Écriture, puis tout legs collectif du passé.
  childExample: Manger la galette des Rois en janvier est une vieille tradition.
  example: Ces contes nous sont parvenus par la tradition orale.
  plainEtymology: Vient d'un verbe latin qui veut dire « transmettre ».
  etymology: Du latin traditio, « remise, transmission », de tradere, « livrer ».
  etymons: [{ dictId: latin, headword: traditio, meaning: transmission }, { dictId: latin, headword: tradere, meaning: livrer }]
  synonyms: [coutume, usage, héritage]
  family: [traditionnel, traditionnellement, traditionalisme]
- headword: traduire
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Dire la même chose dans une autre langue, comme changer « cat » en « chat ».
    2: Faire passer un texte ou des paroles d'une langue dans une autre.
    3: Exprimer dans une langue ce qui était énoncé dans une autre, en conservant le sens.
    4: Recréer un texte dans une autre langue, en arbitrant entre la fidélité aux mots et la fidélité à l'effet.
    5: Rendre dans une autre langue et, au figuré, manifester. Les professionnels le réservent à l'écrit et disent « interpréter » pour l'oral.
    6: Transposer d'une langue à l'autre ; selon Schleiermacher, c'est choisir entre conduire le lecteur vers l'auteur et conduire l'auteur vers le lecteur.
    7: Faire passer, en latin, d'où mener devant un juge ; le sens de changer de langue, dû aux humanistes italiens, évince « translater » au XVIe siècle.
  childExample: Peux-tu me traduire cette chanson anglaise en français ?
  example: Baudelaire passa des années à traduire en français les contes de Poe.
  otherSenses:
    - { minLevel: 4, text: "Exprimer, laisser voir un sentiment ou une réalité." }
    - { minLevel: 4, text: "« Traduire en justice », c'est faire comparaître devant un tribunal." }
  plainEtymology: Vient d'un verbe latin qui veut dire « faire passer de l'autre côté ».
  etymology: Du latin traducere, « faire passer », de trans, « à travers », et ducere, « conduire ».
  etymons: [{ dictId: latin, headword: traducere, meaning: faire passer }, { dictId: latin, headword: ducere, meaning: conduire }]
  synonyms: [transposer, rendre]
  family: [traduction, traducteur, intraduisible]
- headword: tragédie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Pièce de théâtre très triste, où il arrive de grands malheurs au héros.
    2: Pièce de théâtre dont le héros ne peut pas échapper au malheur.
    3: Œuvre dramatique qui montre des personnages illustres aux prises avec un destin funeste.
    4: Genre théâtral noble, où la lutte vaine d'un héros contre la fatalité ou la passion inspire terreur et pitié.
    5: Pièce au conflit sans issue et, par extension, catastrophe. Le malheur y est nécessaire, alors que dans le « drame » il pourrait être évité.
    6: Selon Aristote, imitation d'une action grave et complète, où une erreur précipite le héros dans le malheur, et qui opère la catharsis de la pitié et de la crainte.
    7: Énigmatique « chant du bouc » des fêtes de Dionysos, ce théâtre du malheur héroïque naît avec la cité athénienne ; le classicisme français le refonde sur les unités et la bienséance.
  childExample: Cette pièce est une tragédie, le héros meurt à la fin.
  example: Phèdre est une tragédie en cinq actes de Racine.
  otherSenses:
    - { minLevel: 3, text: "Événement terrible, aux conséquences très douloureuses." }
  plainEtymology: Vient d'un mot grec qui veut dire « chant du bouc ».
  etymology: Du latin tragoedia, pris au grec τραγῳδία, de τράγος, « bouc », et ᾠδή, « chant ».
  etymons: [{ dictId: latin, headword: tragoedia, meaning: tragédie }, { dictId: greek, headword: τραγῳδία, meaning: tragédie }, { dictId: greek, headword: τράγος, meaning: bouc }]
  synonyms: [drame]
  family: [tragique, tragédien, tragi-comédie]
- headword: tragique
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Très grave et très triste, comme un accident où quelqu'un meurt.
    2: Qui apporte un très grand malheur.
    3: Qui est marqué par la mort ou le malheur et provoque une émotion violente.
    4: Qui bouleverse en montrant l'être humain écrasé par un sort contre lequel il ne peut rien.
    5: Propre à la tragédie et, par extension, funeste. Implique l'irrémédiable, alors qu'une situation « dramatique » peut encore bien finir.
    6: En esthétique, qualifie un malheur né d'un conflit sans solution ; pour Hegel, celui de deux droits également fondés, comme entre Antigone et Créon.
    7: Longtemps simple adjectif d'un genre théâtral et des morts sanglantes, il devient avec l'idéalisme allemand, puis Nietzsche, le nom d'une dimension de l'existence vouée à l'irréparable.
  childExample: Ce conte a une fin tragique, la petite fille meurt de froid.
  example: Toute la famille a péri dans un tragique accident.
  otherSenses:
    - { minLevel: 4, text: "Qui appartient au genre de la tragédie." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Caractère de ce qui est funeste et sans issue ; auteur de tragédies." }
  plainEtymology: Vient d'un mot grec qui veut dire « de la tragédie ».
  etymology: Du latin tragicus, pris au grec τραγικός, « de la tragédie ».
  etymons: [{ dictId: latin, headword: tragicus, meaning: de la tragédie }, { dictId: greek, headword: τραγικός, meaning: de la tragédie }]
  synonyms: [funeste, dramatique, terrible]
  family: [tragédie, tragiquement, tragi-comique]
- headword: transcendance
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Être au-delà de tout ce qu'on peut voir ou toucher, comme Dieu pour les croyants.
    2: Caractère de ce qui dépasse complètement notre monde.
    3: Caractère de ce qui est d'un ordre supérieur et se situe hors de toute expérience.
    4: Existence d'un au-delà du monde sensible, vers lequel l'homme se tourne pour chercher un sens.
    5: Extériorité et supériorité radicales d'un principe, par opposition à l'« immanence ». La différence est de nature, et non de degré.
    6: En phénoménologie, caractère de ce qui excède la conscience, ou mouvement par lequel elle se dépasse ; Levinas la reconnaît dans le visage d'autrui.
    7: L'idée d'un principe situé au-delà de l'être remonte au Bien de Platon ; attribut du Dieu créateur, ce dépassement devient chez Heidegger et Sartre la structure même de l'existence.
  childExample: Dire que Dieu est au-delà de notre monde, c'est parler de sa transcendance.
  example: À la transcendance d'un Dieu extérieur au monde, Spinoza oppose l'immanence.
  plainEtymology: Vient d'un verbe latin qui veut dire « monter au-delà ».
  etymology: Dérivé de transcendant, du latin transcendere, « franchir en montant ».
  etymons: [{ dictId: latin, headword: transcendere, meaning: franchir en montant }]
  family: [transcendant, transcender, transcendantal]
- headword: transcendant
  partOfSpeech: adjective
  minLevel: 6
  forms: [transcendante]
  levels:
    1: Qui est au-delà de tout ce qu'on voit, plus loin même que les étoiles.
    2: Qui dépasse notre monde et ce que nous pouvons connaître.
    3: Qui appartient à un ordre supérieur, hors de portée de l'expérience.
    4: Qui s'élève au-dessus de la réalité ordinaire, au point de n'avoir avec elle aucune commune mesure.
    5: Extérieur et supérieur à un ordre donné. S'oppose à « immanent », qui qualifie ce qui réside dans la chose même.
    6: Chez Kant, se dit d'un principe ou d'un usage de la raison qui franchit les limites de l'expérience possible et ne produit qu'une illusion de savoir.
    7: Les médiévaux qualifiaient ainsi les notions qui dépassent toutes les catégories, comme l'être ou l'un ; Leibniz porta cette idée de dépassement aux grandeurs qui excèdent l'algèbre.
  childExample: Pour les croyants, Dieu est transcendant, il est au-delà de notre monde.
  example: Le Dieu de la Bible est transcendant, distinct du monde qu'il a créé.
  otherSenses:
    - { minLevel: 4, text: "Remarquable, très supérieur à la moyenne, souvent dans une phrase négative." }
    - { minLevel: 6, text: "Se dit d'un nombre, comme π, qui n'est racine d'aucun polynôme non nul à coefficients entiers." }
  plainEtymology: Vient d'un verbe latin qui veut dire « monter au-delà ».
  etymology: Du latin transcendens, participe de transcendere, « franchir, dépasser ».
  etymons: [{ dictId: latin, headword: transcendere, meaning: dépasser }]
  synonyms: [supérieur, suprasensible]
  family: [transcendance, transcender, transcendantal]
- headword: transcendantal
  partOfSpeech: adjective
  minLevel: 7
  forms: [transcendantale, transcendantaux]
  levels:
    1: Qui est déjà dans notre esprit et permet de connaître, comme des lunettes qu'on n'enlève jamais.
    2: Qui concerne ce dont notre esprit a besoin, au départ, pour connaître les choses.
    3: Qui se rapporte aux conditions rendant la connaissance possible.
    4: Qui ne vient pas de l'expérience, mais lui donne sa forme, comme l'espace et le temps selon Kant.
    5: Relatif aux conditions a priori de l'expérience. S'oppose à « empirique » et se distingue de « transcendant », qui désigne ce qui est au-delà d'elle.
    6: En phénoménologie, qualifie la conscience que dégage la réduction de Husserl, considérée comme source du sens de tout objet et non comme une partie du monde.
    7: Dit par la scolastique des propriétés de tout être, l'un, le vrai, le bien, le terme est reporté par Kant, en 1781, sur notre manière a priori de connaître les objets.
  childExample: Le philosophe Kant appelle transcendantal ce qui, dans notre esprit, nous permet de connaître.
  example: L'idéalisme transcendantal de Kant recherche les conditions a priori de l'expérience.
  plainEtymology: Vient de « transcendant », qui veut dire « qui dépasse ».
  etymology: Du latin scolastique transcendentalis, formé sur transcendere, « dépasser ».
  etymons: [{ dictId: latin, headword: transcendere, meaning: dépasser }]
  family: [transcendant, transcendance, transcendantalisme]
- headword: transcender
  partOfSpeech: verb
  minLevel: 6
  levels:
    1: Passer par-dessus ce qui sépare, comme une chanson aimée dans tous les pays.
    2: Aller au-delà des limites habituelles.
    3: Dépasser une limite ou une opposition en se plaçant à un niveau supérieur.
    4: S'élever au-dessus de ce qui divise ou borne, sans pour autant le supprimer.
    5: Dépasser en changeant d'ordre. Diffère de « surpasser », qui compare sur une même échelle, et de « transgresser », qui viole une limite.
    6: Dans l'existentialisme, dépasser sa situation vers des possibles par un projet ; Beauvoir analyse comment ce mouvement a été refusé aux femmes.
    7: Escalader et franchir, en latin ; réservé par les philosophes à ce qui excède un ordre de réalité, le verbe a gagné, sous forme pronominale, la langue de l'exploit sportif.
  childExample: La musique peut transcender les frontières et unir tous les peuples.
  example: Cette cause a su transcender les clivages et s'élever au-dessus des partis.
  otherSenses:
    - { minLevel: 4, text: "« Se transcender », c'est aller au-delà de ses capacités ordinaires." }
  plainEtymology: Vient d'un verbe latin qui veut dire « monter par-dessus ».
  etymology: Du latin transcendere, de trans, « au-delà », et scandere, « monter ».
  etymons: [{ dictId: latin, headword: transcendere, meaning: franchir }, { dictId: latin, headword: scandere, meaning: monter }]
  synonyms: [dépasser, surmonter]
  family: [transcendance, transcendant]
- headword: transgresser
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Faire ce qui est interdit, comme ouvrir la porte défendue dans Barbe-Bleue.
    2: Désobéir à une règle ou à une loi.
    3: Passer outre à un ordre, à une loi ou à un interdit.
    4: Franchir sciemment une limite morale ou sacrée, souvent par défi.
    5: Violer une norme. Se dit des interdits fondamentaux, tandis qu'« enfreindre » convient à un simple règlement.
    6: Franchir un interdit ; pour Bataille, ce geste, ritualisé dans la fête et le sacrifice, lève la défense sans la supprimer et en confirme le caractère sacré.
    7: Marcher au-delà, en latin ; la Bible en fit le verbe du péché contre la Loi, et la modernité artistique celui d'une audace dont on se fait gloire.
  childExample: Ouvrir la porte interdite, c'était transgresser l'ordre de Barbe-Bleue.
  example: Antigone ose transgresser l'interdit de Créon pour enterrer son frère.
  plainEtymology: Vient d'un verbe latin qui veut dire « passer de l'autre côté ».
  etymology: Formé d'après transgression, sur le latin transgredi, « traverser, franchir ».
  etymons: [{ dictId: latin, headword: transgredi, meaning: franchir }]
  synonyms: [enfreindre, violer, contrevenir]
  childSynonyms: [désobéir]
  family: [transgression, transgressif, transgresseur]
- headword: transitoire
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui dure seulement en attendant la suite, comme un trou avant ta nouvelle dent.
    2: Qui ne dure qu'un moment, entre deux situations.
    3: Qui assure le passage d'un état à un autre et n'est pas destiné à durer.
    4: Qui n'est qu'une étape, et que l'on accepte parce qu'on en prévoit la fin.
    5: Qui passe, ou qui fait passer. Relie un avant et un après, alors que « provisoire » désigne ce qui attend d'être remplacé.
    6: En physique, qualifie le régime passager d'un système avant son état permanent ; en droit, les dispositions qui ménagent le passage à une loi nouvelle.
    7: Épithète chrétienne des biens de ce monde, qui passent, le mot est réhabilité par Baudelaire, qui en fait, avec le fugitif et le contingent, la définition de la modernité.
  childExample: Le têtard est dans un état transitoire, il deviendra bientôt grenouille.
  example: Un régime transitoire s'appliquera entre l'ancienne loi et la nouvelle.
  plainEtymology: Vient d'un verbe latin qui veut dire « passer ».
  etymology: Du latin transitorius, « qui sert de passage », de transire, « passer ».
  etymons: [{ dictId: latin, headword: transitorius, meaning: de passage }, { dictId: latin, headword: transire, meaning: passer }]
  synonyms: [passager, provisoire, temporaire]
  family: [transition, transit, transitoirement]
- headword: transparent
  partOfSpeech: adjective
  minLevel: 2
  forms: [transparente]
  levels:
    1: Qui laisse voir à travers, comme une vitre bien propre.
    2: Qui laisse passer la lumière et voir ce qui est derrière.
    3: Se dit d'une matière à travers laquelle on distingue nettement les objets.
    4: Si limpide que le regard le traverse sans le remarquer.
    5: Qui laisse voir au travers et, au figuré, ne cache rien. Un corps « translucide » transmet la lumière mais brouille les formes.
    6: En optique, qualifie un milieu qui transmet un rayonnement sans l'absorber ni le diffuser notablement, propriété qui dépend de la longueur d'onde.
    7: Création du latin médiéval pour ce qui paraît au travers, le mot figure chez Rousseau le rêve d'un cœur de cristal, avant de devenir une exigence adressée aux institutions.
  childExample: Le bocal est transparent, on voit tous les bonbons dedans.
  example: Le lagon est si transparent qu'on distingue le fond à dix mètres.
  otherSenses:
    - { minLevel: 4, text: "Facile à deviner, en parlant d'une allusion ou d'une intention." }
    - { minLevel: 4, text: "Qui ne dissimule rien de ses comptes ou de ses décisions." }
  plainEtymology: Vient de mots latins qui veulent dire « paraître à travers ».
  etymology: Du latin médiéval transparens, de trans, « à travers », et parere, « paraître ».
  etymons: [{ dictId: latin, headword: trans, meaning: à travers }, { dictId: latin, headword: parere, meaning: paraître }]
  synonyms: [limpide, clair, cristallin]
  family: [transparence, transparaître]
- headword: trébucher
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Se cogner le pied contre une pierre et manquer de tomber.
    2: Perdre l'équilibre en marchant, à cause d'un obstacle.
    3: Faire un faux pas en heurtant quelque chose ou en posant mal le pied.
    4: Être soudain déséquilibré dans sa marche, sans forcément aller jusqu'à la chute.
    5: Faire un faux pas et, au figuré, buter sur une difficulté. L'accident est ponctuel, alors que « tituber » décrit toute une démarche.
    6: Perdre l'équilibre ; en numismatique, se disait de la pièce de bon poids qui fait pencher la petite balance du changeur.
    7: En ancien français, tomber ou renverser pour de bon ; le verbe s'est affaibli en simple faux pas, tandis que le trébuchet, piège ou machine de siège, garde l'idée de bascule.
  childExample: Attache tes lacets, sinon tu vas trébucher.
  example: Une racine le fit trébucher, mais il se rattrapa de justesse.
  otherSenses:
    - { minLevel: 3, text: "Être arrêté par une difficulté, hésiter sur un mot." }
  plainEtymology: Vient sans doute d'un vieux mot qui désignait le tronc du corps.
  etymology: Probablement formé de l'ancien préfixe tres-, « au-delà », et de l'ancien français buc, « tronc du corps », d'origine germanique.
  synonyms: [buter, achopper]
  family: [trébuchet, trébuchant, trébuchement]
- headword: trembler
  partOfSpeech: verb
  minLevel: 2
  emoji: 🥶
  levels:
    1: Bouger par petites secousses sans le vouloir, comme quand tu as très froid.
    2: Être agité de petits mouvements rapides, à cause du froid ou de la peur.
    3: Être secoué d'oscillations brèves, répétées et involontaires.
    4: Être pris d'une agitation qui trahit malgré soi la faiblesse ou l'émotion.
    5: Osciller à petits coups et, au figuré, avoir peur. Le mouvement dure, à la différence de « tressaillir », et se voit plus que celui de « frémir ».
    6: En neurologie, présenter des oscillations rythmiques involontaires, au repos dans la maladie de Parkinson, pendant le geste dans les atteintes du cervelet.
    7: Le latin tremere a donné « craindre » ; son dérivé a fourni ce verbe de la secousse physique, qui a refait à son tour le chemin du corps à la peur.
  childExample: En sortant de l'eau froide, je me mets à trembler comme une feuille.
  example: Le trac faisait trembler ses mains au point qu'il renversa son verre.
  otherSenses:
    - { minLevel: 2, text: "Être secoué, en parlant du sol ou des vitres." }
    - { minLevel: 3, text: "Avoir très peur, pour soi ou pour quelqu'un." }
  plainEtymology: Vient d'un mot latin qui veut dire « agité de secousses ».
  etymology: D'un verbe du latin populaire formé sur tremulus, « tremblant », de tremere, « trembler ».
  etymons: [{ dictId: latin, headword: tremulus, meaning: tremblant }, { dictId: latin, headword: tremere, meaning: trembler }]
  synonyms: [frissonner, grelotter, frémir]
  family: [tremblement, tremblant, trembloter]
- headword: tressaillir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Faire un petit bond sans le vouloir, quand une porte claque.
    2: Avoir un mouvement brusque du corps sous l'effet de la surprise.
    3: Éprouver une secousse brève et involontaire, due à une émotion ou à une sensation vive.
    4: Être parcouru d'un frémissement soudain, qui révèle un trouble intérieur.
    5: Réagir par une brusque secousse. Plus discret que « sursauter », il se dit de la joie et de l'espoir autant que de la peur.
    6: Frémir soudain ; dans le roman du XIXe siècle, ce mouvement sert d'aveu corporel et signale au lecteur qu'un mot vient de toucher un secret.
    7: En ancien français, franchir d'un bond ; le saut s'est intériorisé en secousse de l'émotion, celle que les Bibles françaises prêtent à Jean-Baptiste dans le sein de sa mère.
  childExample: Un petit craquement suffit à faire tressaillir la biche.
  example: Il ne put s'empêcher de tressaillir légèrement en entendant ce nom.
  plainEtymology: Vient d'un verbe latin qui veut dire « sauter ».
  etymology: De l'ancien préfixe tres-, « au-delà », et de saillir, du latin salire, « sauter ».
  etymons: [{ dictId: latin, headword: salire, meaning: sauter }]
  synonyms: [sursauter, frémir, tressauter]
  family: [tressaillement, saillir, assaillir]
- headword: trêve
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🏳️
  levels:
    1: Pause dans une bataille, comme quand tu dis « pouce ! » dans un jeu.
    2: Arrêt des combats pendant un certain temps.
    3: Suspension provisoire des hostilités, décidée d'un commun accord.
    4: Répit convenu entre adversaires, fragile parce qu'il ne règle rien.
    5: Interruption d'une guerre et, au figuré, de toute peine. Elle laisse subsister le conflit, auquel la « paix » met fin.
    6: Suspension des armes ; celle que l'Église plaça sous le nom de Dieu, au XIe siècle, interdisait de combattre certains jours et pendant les temps liturgiques.
    7: Issu d'un nom germanique de la foi jurée, parent de l'allemand Treue, le mot est passé de l'engagement à son effet, l'arrêt des combats, puis à tout relâche.
  childExample: Les deux armées font une trêve et cessent de se battre pour Noël.
  example: Une trêve de trois jours permit d'évacuer les blessés avant la reprise des combats.
  otherSenses:
    - { minLevel: 4, text: "Pause dans une activité pénible ; « sans trêve » signifie sans arrêt." }
    - { minLevel: 4, text: "« Trêve de » s'emploie pour dire assez de plaisanteries, de bavardages." }
  plainEtymology: Vient d'un mot des Francs qui voulait dire « promesse, accord ».
  etymology: D'un mot francique signifiant « accord, fidélité », apparenté à l'allemand Treue.
  synonyms: [cessez-le-feu, armistice, répit]
  childSynonyms: [pause]
- headword: tribut
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: L'or ou les récoltes qu'un peuple battu doit donner au vainqueur.
    2: Ce qu'un pays est obligé de payer à un pays plus puissant.
    3: Contribution imposée à un peuple vaincu, en signe de dépendance.
    4: Versement forcé et répété, qui humilie autant qu'il appauvrit.
    5: Redevance due à un dominateur et, au figuré, sacrifice ou hommage. Il marque une sujétion, tandis que l'« impôt » finance une communauté dont on est membre.
    6: En histoire économique, prélèvement par lequel un empire capte le surplus de peuples soumis sans les administrer directement, comme le faisaient les Aztèques.
    7: Contribution de guerre répartie entre les citoyens romains, puis charge des provinces, il est devenu le prix de la soumission, et par image la dette de tout mortel envers la nature.
  childExample: Chaque année, le peuple vaincu doit payer un tribut en or à l'empereur.
  example: Les cités soumises versaient à Athènes un tribut annuel.
  otherSenses:
    - { minLevel: 5, text: "« Payer un lourd tribut », c'est subir de grandes pertes." }
  plainEtymology: Vient d'un mot latin qui veut dire « impôt ».
  etymology: Du latin tributum, « contribution », de tribuere, « répartir, attribuer ».
  etymons: [{ dictId: latin, headword: tributum, meaning: contribution }, { dictId: latin, headword: tribuere, meaning: répartir }]
  synonyms: [contribution, redevance]
  childSynonyms: [impôt]
  family: [tributaire, contribuer, rétribuer]
- headword: triomphe
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 🏆
  levels:
    1: Très grande victoire, quand tout le monde se lève pour t'applaudir.
    2: Victoire ou réussite éclatante.
    3: Succès complet, salué par l'admiration du public.
    4: Victoire sans partage, accompagnée d'une gloire qui peut griser.
    5: Succès éclatant d'une personne ou d'une cause, et joie qu'il donne. Ajoute à la « victoire » le retentissement.
    6: Dans la Rome antique, honneur accordé par le Sénat au général vainqueur, qui montait en char au Capitole, précédé du butin et des captifs.
    7: Cortège du vainqueur romain, réinventé en défilé allégorique par Pétrarque et dans les entrées royales, le mot a glissé de la célébration au succès qu'elle consacre.
  childExample: Notre spectacle est un triomphe, toute la salle applaudit debout.
  example: Avec vingt rappels, la première de l'opéra fut plus qu'un succès, un triomphe.
  otherSenses:
    - { minLevel: 3, text: "À Rome, défilé solennel d'un général vainqueur." }
  plainEtymology: Vient du nom latin du défilé d'un général vainqueur.
  etymology: Du latin triumphus, « entrée solennelle du général victorieux ».
  etymons: [{ dictId: latin, headword: triumphus, meaning: cortège du vainqueur }]
  synonyms: [victoire, succès, consécration]
  family: [triompher, triomphal, triomphant]
- headword: triompher
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Gagner pour de bon, comme le chevalier qui a battu le dragon.
    2: Remporter une très grande victoire.
    3: L'emporter de façon éclatante sur un adversaire ou sur une difficulté.
    4: S'imposer définitivement au terme d'une lutte, en parlant d'une personne ou d'une cause.
    5: Vaincre avec éclat ou, sans complément, exulter. Fait entendre la gloire du résultat, quand « surmonter » fait sentir l'effort.
    6: L'emporter ; chez les historiens de Rome, célébrer sa victoire par l'entrée solennelle dans la Ville, privilège que l'Empire réserva à la famille du prince.
    7: Du rite romain, le verbe a tiré deux sens, vaincre et se glorifier ; le théâtre de Corneille mesure cette gloire au péril couru et l'étend à la victoire sur soi.
  childExample: Dans les contes, le héros finit toujours par triompher du monstre.
  example: Il lui fallut dix ans pour triompher de tous les obstacles.
  otherSenses:
    - { minLevel: 4, text: "Montrer bruyamment sa joie d'avoir gagné ou d'avoir eu raison." }
  plainEtymology: Vient d'un verbe latin qui veut dire « défiler en vainqueur ».
  etymology: Du latin triumphare, « célébrer un triomphe ».
  etymons: [{ dictId: latin, headword: triumphare, meaning: célébrer un triomphe }]
  synonyms: [vaincre, gagner, prévaloir]
  family: [triomphe, triomphal, triomphateur]
- headword: tristesse
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 😢
  levels:
    1: Ce que tu sens quand tu as le cœur gros et envie de pleurer.
    2: Sentiment que l'on éprouve quand on a de la peine.
    3: État d'abattement causé par une perte ou une déception.
    4: Douleur morale calme et diffuse, qui ôte l'élan et assombrit tout ce que l'on voit.
    5: Abattement de l'âme ou aspect morne d'un lieu. Elle peut être sans motif, alors que le « chagrin » a une cause précise.
    6: En psychologie, émotion de base qui répond à la perte, ralentit l'action et appelle le soutien d'autrui ; passagère, elle se distingue de la dépression.
    7: Comptée par les premiers moines parmi les vices principaux, cette affliction devient passion primitive chez Descartes et, chez Spinoza, passage à une moindre perfection.
  childExample: Quand mon meilleur ami a déménagé, j'ai pleuré de tristesse.
  example: C'est avec une profonde tristesse que nous avons appris son décès.
  plainEtymology: Vient d'un mot latin qui veut dire « chagrin ».
  etymology: Du latin tristitia, « affliction », de tristis, « triste, sombre ».
  etymons: [{ dictId: latin, headword: tristitia, meaning: affliction }, { dictId: latin, headword: tristis, meaning: triste }]
  synonyms: [chagrin, peine, mélancolie]
  family: [triste, tristement, attrister]
- headword: trivial
  partOfSpeech: adjective
  minLevel: 6
  forms: [triviale, triviaux]
  levels:
    1: Très ordinaire et sans intérêt, comme sortir la poubelle.
    2: Si banal que cela ne mérite pas qu'on en parle.
    3: Qui est commun, terre à terre, dépourvu d'originalité.
    4: D'une banalité qui rabaisse, surtout là où l'on attendait de la grandeur.
    5: Rebattu, ou bas jusqu'à la grossièreté. Ajoute à « banal » l'idée d'un manque de noblesse.
    6: Sans intérêt parce qu'évident ; les mathématiciens qualifient ainsi un cas ou une solution immédiats, comme la solution nulle d'une équation linéaire homogène.
    7: Ce qui traîne aux carrefours, en latin ; le français est allé du commun au grossier, avant que l'anglais scientifique ravive le sens d'évident ou d'insignifiant.
  childExample: Le prince ne s'occupe pas d'un détail aussi trivial que la vaisselle.
  example: Pardon d'interrompre ce débat élevé par un détail trivial, mais qui paie l'addition ?
  otherSenses:
    - { minLevel: 5, text: "Grossier, contraire aux bons usages, en parlant du langage." }
  plainEtymology: Vient d'un mot latin qui veut dire « carrefour », là où tout le monde passe.
  etymology: Du latin trivialis, « commun », de trivium, « carrefour de trois voies ».
  etymons: [{ dictId: latin, headword: trivialis, meaning: commun }, { dictId: latin, headword: trivium, meaning: carrefour }]
  synonyms: [banal, prosaïque, commun, ordinaire]
  family: [trivialité, trivialement]
- headword: tropisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  emoji: 🌻
  levels:
    1: Quand une plante pousse en se tournant vers quelque chose, comme la lumière de la fenêtre.
    2: Mouvement d'une plante qui s'oriente selon la lumière, l'eau ou la pesanteur.
    3: Croissance orientée d'un organisme sous l'effet d'une excitation extérieure.
    4: Orientation involontaire vers ce qui attire, chez la plante comme, par image, chez l'être humain.
    5: Réaction d'orientation et, au figuré, penchant irréfléchi. Suggère une force subie, là où « préférence » suppose un choix.
    6: En physiologie végétale, courbure dirigée par un stimulus et due à une répartition inégale de l'auxine ; en virologie, affinité d'un virus pour un tissu.
    7: Détaché de composés comme « héliotropisme », ce nom de l'orientation réflexe sert à Nathalie Sarraute, en 1939, pour les mouvements infimes qui glissent aux limites de la conscience.
  childExample: Ma plante se penche vers la lumière ; ce mouvement s'appelle un tropisme.
  example: Un tropisme lié à la pesanteur oriente les racines vers le bas.
  otherSenses:
    - { minLevel: 6, text: "Attirance profonde et durable pour un lieu, une culture ou une idée." }
  plainEtymology: Vient d'un mot grec qui veut dire « tour, direction ».
  etymology: Tiré de mots comme héliotropisme, formés sur le grec τρόπος, « tour, direction ».
  etymons: [{ dictId: greek, headword: τρόπος, meaning: direction }]
  synonyms: [orientation, attirance]
  family: [phototropisme, héliotropisme, trope]
- headword: troubadour
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Au temps des chevaliers, poète qui inventait des chansons d'amour pour les châteaux.
    2: Poète et musicien du Moyen Âge, dans le sud de la France.
    3: Poète des XIIe et XIIIe siècles qui composait des chansons en langue d'oc.
    4: Poète des cours du Midi, parfois grand seigneur, qui célébrait l'amour courtois dans des formes savantes.
    5: Poète-compositeur de langue d'oc. Se distingue du « trouvère », son pendant en langue d'oïl, et du « jongleur », simple interprète.
    6: Pour les romanistes, auteur de la lyrique occitane, de Guillaume IX à Guiraut Riquier, qui chante la fin'amor dans la canso et polémique dans le sirventès.
    7: Celui qui « trouve », c'est-à-dire invente vers et mélodie ; ce poète de cour occitan doit son image de chanteur errant au Moyen Âge rêvé des années 1800.
  childExample: Au château, le troubadour chante un poème d'amour pour la dame.
  example: Le troubadour Jaufré Rudel chanta en langue d'oc son amour lointain.
  plainEtymology: Vient d'un mot du Midi qui veut dire « celui qui trouve », qui invente des chansons.
  etymology: De l'ancien occitan trobador, dérivé de trobar, « trouver, composer ».
  synonyms: [poète, ménestrel]
  family: [trouvère, trouver]
- headword: trouille
  partOfSpeech: noun
  gender: feminine
  register: familiar
  minLevel: 2
  emoji: 😨
  levels:
    1: Grosse peur qui serre le ventre, comme avant de descendre seul à la cave.
    2: Grande peur, quand on parle entre copains.
    3: Peur intense qui fait perdre ses moyens.
    4: Peur toute physique et sans gloire, que l'on avoue crûment ou dont on se moque.
    5: Peur viscérale. Plus forte que la « frousse », elle ne se limite pas, comme le « trac », au moment d'affronter un public.
    6: Nom familier de la peur, qui exige l'article après « avoir » ou « flanquer », comme toute la série expressive de « frousse » et « pétoche ».
    7: Répandu à la fin du XIXe siècle, le mot aurait d'abord désigné la colique ; il nommerait donc la peur par son effet sur les entrailles.
  childExample: J'ai la trouille de descendre tout seul dans le noir.
  example: Tu m'as flanqué une de ces peurs, j'en suis encore vert de trouille !
  plainEtymology: Désignait sans doute autrefois un gros mal de ventre.
  etymology: Origine discutée ; on le rapproche de l'ancien français troillier, « broyer, presser », ou d'un mot néerlandais.
  synonyms: [peur, frousse, pétoche]
  family: [trouillard, trouillomètre]
- headword: turlupiner
  partOfSpeech: verb
  register: familiar
  minLevel: 4
  levels:
    1: Revenir sans arrêt dans ta tête, comme une devinette dont tu cherches la réponse.
    2: Donner du souci à quelqu'un, l'empêcher de penser à autre chose.
    3: Préoccuper de façon insistante.
    4: Tracasser par un petit doute tenace, plus agaçant que grave.
    5: Occuper l'esprit malgré soi. Reste léger à côté de « tourmenter » et mêle souvent de la curiosité à l'inquiétude.
    6: Tracasser. En syntaxe, verbe psychologique dont le sujet nomme la cause du souci, et le complément d'objet la personne qui l'éprouve.
    7: Tiré du nom de Turlupin, farceur du XVIIe siècle, il signifiait faire de mauvaises plaisanteries, puis railler quelqu'un ; c'est aujourd'hui une pensée qui harcèle.
  childExample: Cette devinette va me turlupiner jusqu'à ce que je trouve la réponse.
  example: Un petit détail de l'alibi continuait de turlupiner le commissaire.
  plainEtymology: Vient de Turlupin, un acteur comique d'autrefois.
  etymology: Dérivé de Turlupin, nom de scène d'un acteur de farces parisien du XVIIe siècle.
  synonyms: [tracasser, préoccuper, chiffonner]
  family: [turlupin, turlupinade]
- headword: turpitude
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Action très laide dont on devrait avoir honte, comme voler un ami pauvre.
    2: Conduite très malhonnête et honteuse.
    3: Laideur morale d'une personne ; action qui déshonore.
    4: Bassesse scandaleuse, souvent cachée sous des dehors respectables.
    5: Indignité d'une conduite et, au pluriel, actes honteux. Évoque la souillure, tandis que « crime » mesure la gravité et « faute » le manquement.
    6: Conduite immorale ; selon un adage du droit civil, nul ne peut invoquer la sienne en justice, notamment pour se faire restituer ce qu'il a versé.
    7: Le latin nommait d'un même mot la laideur du corps et le déshonneur, contraire de l'honestum cicéronien ; le français n'a reçu que la laideur morale.
  childExample: Voler l'argent des orphelins, quelle turpitude !
  example: En droit, nul ne peut se prévaloir de sa propre turpitude.
  plainEtymology: Vient d'un mot latin qui veut dire « laid, honteux ».
  etymology: Du latin turpitudo, « laideur, honte », de turpis, « laid, honteux ».
  etymons: [{ dictId: latin, headword: turpitudo, meaning: honte }, { dictId: latin, headword: turpis, meaning: honteux }]
  synonyms: [ignominie, infamie, bassesse]
  childSynonyms: [honte]
- headword: tyran
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Chef méchant qui décide tout seul et fait peur à tout son pays.
    2: Personne qui gouverne de façon injuste et cruelle.
    3: Dirigeant qui détient un pouvoir absolu et l'exerce par l'oppression.
    4: Maître qui n'a d'autre loi que son caprice, et vit dans la crainte qu'il inspire.
    5: Souverain oppresseur et, par extension, quiconque abuse de son autorité. Le mot implique l'injustice, alors qu'un « despote » a pu être dit éclairé.
    6: En histoire grecque, homme qui s'empare du pouvoir hors des règles, souvent avec l'appui du peuple contre l'aristocratie, tel Pisistrate à Athènes.
    7: Simple nom du maître absolu, il devient avec Platon celui du pire des gouvernants ; les juristes médiévaux distinguent l'usurpateur sans titre et le prince légitime qui opprime.
  childExample: Ce roi est un tyran, il jette en prison tous ceux qui le contredisent.
  example: La postérité a fait de Néron le type même du tyran sanguinaire.
  otherSenses:
    - { minLevel: 3, text: "Personne autoritaire qui impose ses volontés à son entourage." }
  plainEtymology: Vient d'un mot grec qui veut dire « maître absolu ».
  etymology: Du latin tyrannus, pris au grec τύραννος, « maître absolu ».
  etymons: [{ dictId: latin, headword: tyrannus, meaning: despote }, { dictId: greek, headword: τύραννος, meaning: maître absolu }]
  synonyms: [despote, dictateur, oppresseur]
  family: [tyrannie, tyrannique, tyranniser]
- headword: tyrannie
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand un chef cruel oblige tout un pays à lui obéir en lui faisant peur.
    2: Façon injuste et brutale de gouverner.
    3: Gouvernement absolu et oppressif, qui ne respecte ni les lois ni les libertés.
    4: Pouvoir arbitraire fondé sur la peur ; lui donner ce nom, c'est déjà justifier la révolte.
    5: Domination abusive d'un maître ou, au figuré, de la mode. Elle se définit par l'abus, l'« absolutisme » par la seule concentration du pouvoir.
    6: Dans la classification d'Aristote, forme corrompue de la monarchie, où un seul gouverne dans son intérêt propre des sujets qui n'y consentent pas.
    7: Pouvoir personnel dans les cités grecques, puis nom de toute oppression, elle cesse de supposer un seul maître quand Tocqueville la redoute de la majorité.
  childExample: Le peuple se révolte contre la tyrannie de ce roi cruel.
  example: Sans contre-pouvoirs, le gouvernement d'un seul dégénère en tyrannie.
  otherSenses:
    - { minLevel: 4, text: "Contrainte excessive exercée par une personne ou par une chose, comme la mode." }
  plainEtymology: Vient du mot « tyran ».
  etymology: De la famille de tyran, qui remonte au grec τύραννος, « maître absolu ».
  etymons: [{ dictId: greek, headword: τύραννος, meaning: maître absolu }]
  synonyms: [despotisme, dictature, oppression]
  family: [tyran, tyrannique, tyranniser]
- headword: ubiquité
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Pouvoir magique d'être à l'école et dans ton lit en même temps.
    2: Fait d'être dans plusieurs endroits à la fois.
    3: Faculté d'être présent partout, ou en plusieurs lieux, au même instant.
    4: Présence simultanée en tout lieu, privilège divin que l'on prête par plaisanterie aux gens très actifs.
    5: Capacité d'occuper plusieurs lieux à la fois. Elle est conçue comme un don, alors qu'« omniprésence » constate un fait, parfois avec agacement.
    6: Présence en tous lieux ; Valéry nomme ainsi, dès 1928, le pouvoir que l'enregistrement et la transmission donnent aux œuvres d'être partout disponibles.
    7: Forgé sur l'adverbe latin « partout », le terme s'est illustré dans la querelle eucharistique, les luthériens soutenant que le corps du Christ peut être présent en tout lieu.
  childExample: Pour être à la piscine et au cinéma en même temps, il faudrait le don d'ubiquité.
  example: Attendu à la même heure à Lille et à Nice, il regrettait de n'avoir pas le don d'ubiquité.
  plainEtymology: Vient d'un mot latin qui veut dire « partout ».
  etymology: Dérivé savant du latin ubique, « partout ».
  etymons: [{ dictId: latin, headword: ubique, meaning: partout }]
  synonyms: [omniprésence]
  family: [ubiquiste, ubiquitaire]
- headword: unanime
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Où tout le monde est d'accord, comme quand toute la classe lève la main.
    2: Qui est du même avis, sans aucune exception.
    3: Qui exprime l'accord de tous les membres d'un groupe.
    4: Partagé par tous avec tant d'ensemble que le groupe semble n'avoir qu'une voix.
    5: Qui réunit tous les avis. Exige l'adhésion de chacun, quand « consensuel » se contente de l'absence d'opposition.
    6: En théorie du vote, qualifie la décision approuvée par tous, règle qui donne à chacun un veto et que Rousseau n'exige que pour le pacte social.
    7: Qui n'a qu'une âme, selon le latin ; cet accord des cœurs, que Jules Romains voulut rendre à la poésie des foules, s'est ordinairement réduit à un décompte de voix.
  childExample: La classe est unanime, tout le monde veut aller au zoo.
  example: Le jury, unanime, lui a décerné le prix par douze voix sur douze.
  plainEtymology: Vient de mots latins qui veulent dire « un seul esprit ».
  etymology: Du latin unanimus, de unus, « un seul », et animus, « esprit ».
  etymons: [{ dictId: latin, headword: unanimus, meaning: d'un même cœur }, { dictId: latin, headword: unus, meaning: un seul }, { dictId: latin, headword: animus, meaning: esprit }]
  synonyms: [général, commun]
  family: [unanimité, unanimement, unanimisme]
- headword: univers
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🌌
  levels:
    1: Tout ce qui existe, avec la Terre, le Soleil et toutes les étoiles.
    2: Ensemble formé par l'espace et par tous les astres.
    3: Totalité de la matière, de l'énergie, de l'espace et du temps.
    4: Le tout de ce qui existe, dont l'immensité donne à l'homme la mesure de sa petitesse.
    5: Ensemble des choses existantes et, au figuré, monde propre à quelqu'un. Dit la totalité, là où « cosmos » suggère l'ordre.
    6: En cosmologie, l'espace-temps et son contenu, en expansion depuis environ 13,8 milliards d'années, dont seule une partie nous est observable.
    7: La langue classique entendait souvent par là la terre habitée ; la révolution astronomique en a fait le nom du tout illimité que Koyré oppose au monde clos des Anciens.
  childExample: Il y a des milliards de galaxies dans l'univers.
  example: La fuite des galaxies montre que l'univers est en expansion.
  otherSenses:
    - { minLevel: 3, text: "Monde particulier d'une personne, d'une œuvre ou d'une activité." }
  plainEtymology: Vient d'un mot latin qui veut dire « tout entier ».
  etymology: Du latin universum, « l'ensemble des choses », neutre de universus, « tout entier ».
  etymons: [{ dictId: latin, headword: universus, meaning: tout entier }]
  synonyms: [cosmos, monde]
  family: [universel, universalité, université]
- headword: universel
  partOfSpeech: adjective
  minLevel: 4
  forms: [universelle]
  levels:
    1: Qui vaut pour tout le monde sur la Terre, comme le sourire.
    2: Qui concerne tous les êtres humains ou toutes les choses.
    3: Qui s'applique à tous les cas, en tout lieu et en tout temps.
    4: Qui vaut pour l'humanité entière, par-delà les cultures et les époques.
    5: Qui s'étend à la totalité d'un ensemble. N'admet aucune exception, alors que « général » se contente de la plupart des cas.
    6: En logique, qualifie un énoncé portant sur tous les éléments d'un domaine, qu'un seul contre-exemple suffit à réfuter.
    7: Calque de ce qu'Aristote dit valoir selon le tout, il nourrit la querelle médiévale sur la réalité des genres, puis l'idée moderne de droits valables pour tous.
  childExample: Le sourire est un langage universel, on le comprend dans tous les pays.
  example: La peur de la mort est un sentiment universel, qu'aucune culture n'ignore.
  otherSenses:
    - { minLevel: 4, text: "Qui s'adapte à tous les usages, en parlant d'un outil ou d'un appareil." }
    - { minLevel: 5, text: "Dont les connaissances s'étendent à tous les domaines." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui concerne le tout ».
  etymology: Du latin universalis, « général », de universus, « tout entier ».
  etymons: [{ dictId: latin, headword: universalis, meaning: général }, { dictId: latin, headword: universus, meaning: tout entier }]
  synonyms: [général, mondial, commun]
  family: [univers, universalité, universellement, universalisme]
- headword: univoque
  partOfSpeech: adjective
  minLevel: 6
  levels:
    1: Qui ne veut dire qu'une seule chose, comme le panneau « stop ».
    2: Que l'on ne peut comprendre que d'une seule façon.
    3: Qui garde le même sens dans tous ses emplois.
    4: Qui n'admet qu'une interprétation, qualité pour une consigne, pauvreté pour un poème.
    5: Doté d'un seul sens, par opposition à « équivoque ». Un terme technique peut l'être sans être « clair » pour le profane.
    6: Qui n'a qu'une valeur ; en mathématiques, se dit d'une correspondance associant à chaque élément une seule image, sans que la réciproque soit exigée.
    7: La scolastique nomme ainsi le terme attribué à plusieurs choses selon une même définition ; Duns Scot soutient, contre les tenants de l'analogie, que l'être se dit ainsi de Dieu et des créatures.
  childExample: Le panneau « stop » est univoque, il ne veut dire qu'une chose.
  example: Un terme scientifique doit être univoque et garder partout un seul et même sens.
  plainEtymology: Vient de mots latins qui veulent dire « une seule voix ».
  etymology: Du bas latin univocus, de unus, « un seul », et vox, « voix, mot ».
  etymons: [{ dictId: latin, headword: univocus, meaning: à un seul sens }, { dictId: latin, headword: vox, meaning: voix }]
  synonyms: [monosémique, non ambigu]
  childSynonyms: [clair]
  family: [univocité, équivoque, biunivoque]
- headword: urbain
  partOfSpeech: adjective
  minLevel: 4
  emoji: 🏙️
  forms: [urbaine]
  levels:
    1: Qui est de la ville, avec ses rues, ses immeubles et ses bus.
    2: Qui concerne la ville et ses habitants.
    3: Relatif aux villes, par opposition aux campagnes.
    4: Propre à la ville et au mode de vie dense, mobile et anonyme qu'elle engendre.
    5: Qui appartient à la ville. Se dit des espaces et des équipements, tandis que « citadin » s'applique surtout aux personnes.
    6: En géographie, qualifie un espace défini par la densité, la continuité du bâti et la diversité des fonctions ; Henri Lefebvre y voit une condition qui déborde la ville.
    7: De la Ville par excellence, Rome, le latin avait tiré le sens de poli et spirituel ; le français garde cette valeur littéraire à côté du sens spatial, devenu dominant.
  childExample: Le métro est un moyen de transport urbain, on ne le trouve qu'en ville.
  example: L'étalement urbain grignote les terres agricoles autour des métropoles.
  otherSenses:
    - { minLevel: 6, register: formal, text: "D'une politesse raffinée." }
  plainEtymology: Vient d'un mot latin qui veut dire « ville ».
  etymology: Du latin urbanus, « de la ville, poli », de urbs, « ville ».
  etymons: [{ dictId: latin, headword: urbanus, meaning: de la ville }, { dictId: latin, headword: urbs, meaning: ville }]
  synonyms: [citadin]
  family: [urbanisme, urbaniser, urbanité, périurbain]
- headword: usurper
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Prendre une place qui n'est pas la sienne, comme un traître qui vole la couronne du roi.
    2: S'emparer d'un titre ou d'un pouvoir sans y avoir droit.
    3: S'attribuer, par la force ou la fraude, une dignité ou une identité appartenant à autrui.
    4: Occuper illégitimement une place en se donnant pour son vrai titulaire.
    5: S'approprier un titre et, au figuré, jouir d'une réputation imméritée. Porte sur une qualité ou un droit, quand « dérober » porte sur une chose.
    6: En droit pénal, faire usage sans droit de l'identité d'un tiers, d'un titre protégé ou d'une fonction publique.
    7: Prendre possession par l'usage, en latin, sans blâme nécessaire ; le verbe s'est fixé sur l'appropriation sans titre, que Pascal et Rousseau placent à l'origine de la propriété.
  childExample: Le frère du roi profite de son absence pour usurper le trône.
  example: L'escroc avait réussi à usurper l'identité d'un médecin.
  plainEtymology: Vient d'un verbe latin qui veut dire « prendre pour s'en servir ».
  etymology: Du latin usurpare, « faire usage de, s'approprier », formé sur usus, « usage ».
  etymons: [{ dictId: latin, headword: usurpare, meaning: s'approprier }, { dictId: latin, headword: usus, meaning: usage }]
  synonyms: [ravir, accaparer]
  childSynonyms: [voler]
  family: [usurpateur, usurpation]
- headword: utilitarisme
  partOfSpeech: noun
  gender: masculine
  minLevel: 6
  levels:
    1: L'idée qu'il faut choisir ce qui rend heureux le plus de monde, comme le jeu préféré du groupe.
    2: Idée selon laquelle une action est bonne si elle apporte le plus de bonheur possible.
    3: Doctrine morale qui juge les actes à leurs effets sur le bonheur du plus grand nombre.
    4: Morale du calcul des plaisirs et des peines, à qui l'on reproche de pouvoir sacrifier un individu à tous.
    5: Éthique qui maximise le bien-être collectif. Elle compte chacun à égalité, ce qui la sépare de l'« égoïsme » auquel l'usage courant l'assimile.
    6: En éthique normative, conséquentialisme qui prescrit de maximiser la somme des bien-être ; Rawls lui objecte de ne pas prendre au sérieux la distinction des personnes.
    7: Systématisée par Bentham pour réformer les lois, la doctrine du plus grand bonheur est nuancée par Mill, qui hiérarchise les plaisirs ; sa réception française l'a souvent réduite à l'esprit marchand.
  childExample: Choisir toujours ce qui rend heureux le plus de gens, c'est l'idée de l'utilitarisme.
  example: L'utilitarisme de Bentham vise le plus grand bonheur du plus grand nombre.
  otherSenses:
    - { minLevel: 5, text: "Attitude de celui qui ne s'intéresse qu'au profit pratique des choses." }
  plainEtymology: Vient du mot « utile ».
  etymology: Dérivé d'utilitaire, d'après l'anglais ; la racine est le latin utilitas, « utilité ».
  etymons: [{ dictId: latin, headword: utilitas, meaning: utilité }]
  family: [utilitariste, utilitaire, utilité, utile]
- headword: utopique
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Très beau mais sans doute impossible, comme un monde sans aucune dispute.
    2: Qui fait rêver, mais ne semble pas pouvoir se réaliser.
    3: Qui relève d'un idéal sans tenir compte de la réalité.
    4: Généreux mais jugé irréalisable ; le mot sert souvent à écarter un projet sans le discuter.
    5: Propre à une société idéale, d'où irréalisable. Garde la noblesse d'un projet, alors que « chimérique » ne dénonce qu'une illusion.
    6: Chez Mannheim, qualifie une pensée en désaccord avec l'ordre existant et qui tend à le transformer, par opposition à l'idéologie, qui le conserve.
    7: Dérivé du nom de l'île de nulle part imaginée par Thomas More en 1516, l'adjectif devient au XIXe siècle un reproche d'irréalisme, que les marxistes adressent à Fourier et à Owen.
  childExample: Un monde sans aucune dispute, c'est beau, mais c'est utopique.
  example: Son rêve d'une cité parfaite, sans argent ni prisons, fut jugé utopique.
  plainEtymology: Vient d'Utopie, une île imaginaire dont le nom veut dire « nulle part ».
  etymology: Dérivé d'utopie, nom créé par Thomas More sur le grec οὐ, « non », et τόπος, « lieu ».
  etymons: [{ dictId: greek, headword: τόπος, meaning: lieu }]
  synonyms: [chimérique, irréalisable, illusoire]
  childSynonyms: [impossible]
  family: [utopie, utopiste, dystopie]
- headword: vaccin
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  emoji: 💉
  levels:
    1: Produit, souvent donné par une piqûre, qui apprend à ton corps à se défendre contre une maladie.
    2: Produit que l'on reçoit pour être protégé à l'avance contre une maladie.
    3: Préparation qui entraîne le système immunitaire à reconnaître et à combattre un microbe.
    4: Moyen de prévention qui immunise celui qui le reçoit et peut, en freinant la contagion, protéger aussi les autres.
    5: Préparation immunisante et, au figuré, ce qui préserve d'un mal. Il fait produire des défenses durables, tandis que le « sérum » apporte des anticorps tout faits.
    6: En immunologie, préparation qui présente ou fait produire un antigène, par agent atténué, protéine ou ARN messager, afin d'induire une mémoire immunitaire spécifique.
    7: D'abord matière tirée de la variole des vaches, inoculée par Jenner en 1796, le mot fut étendu par Pasteur, en son honneur, à toute préparation immunisante.
  childExample: Le médecin m'a fait un vaccin pour que je n'attrape pas la rougeole.
  example: Pasteur mit au point le vaccin contre la rage en 1885.
  plainEtymology: Vient du mot latin pour « vache », car le premier fut tiré d'une maladie des vaches.
  etymology: Tiré de vaccine, « variole de la vache », du latin vaccinus, dérivé de vacca, « vache ».
  etymons: [{ dictId: latin, headword: vaccinus, meaning: de vache }, { dictId: latin, headword: vacca, meaning: vache }]
  family: [vacciner, vaccination, vaccinal]
- headword: vaciller
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Pencher d'un côté puis de l'autre, comme une tour de cubes prête à tomber.
    2: Se balancer en risquant de perdre l'équilibre.
    3: Osciller par manque de stabilité, être sur le point de tomber.
    4: Perdre son assise, dans l'instant incertain qui précède la chute ou le rétablissement.
    5: Chanceler et, au figuré, faiblir, pour un pouvoir ou une raison. Le mouvement est irrégulier et menaçant, à la différence d'« osciller ».
    6: Être près de tomber ou de s'éteindre ; dans la peinture de vanités, la flamme ainsi agitée figure la précarité de la vie.
    7: Le latin le disait déjà de l'homme ivre et d'une fidélité chancelante ; le français a gardé ces deux instabilités, tout en abandonnant l'ancienne prononciation en l, celle de « ville ».
  childExample: Ma tour de cubes commence à vaciller, elle va tomber !
  example: Le coup fit vaciller le boxeur sur ses jambes, sans le jeter à terre.
  otherSenses:
    - { minLevel: 3, text: "Trembler et menacer de s'éteindre, en parlant d'une flamme." }
    - { minLevel: 4, text: "Devenir faible ou incertain, en parlant de la mémoire, du courage, d'un pouvoir." }
  plainEtymology: Vient d'un verbe latin qui veut dire « chanceler ».
  etymology: Du latin vacillare, « chanceler ».
  etymons: [{ dictId: latin, headword: vacillare, meaning: chanceler }]
  synonyms: [chanceler, tituber, osciller]
  childSynonyms: [trembler]
  family: [vacillant, vacillement, vacillation]
- headword: vacuité
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 6
  levels:
    1: Quand il n'y a rien dedans, comme dans un long discours qui ne dit rien.
    2: Caractère de ce qui est vide ou sans intérêt.
    3: Absence de contenu, de sens ou de valeur.
    4: Vide intellectuel ou moral, que l'agitation ou les belles paroles dissimulent mal.
    5: État de ce qui est vide, surtout au figuré. Dénonce un manque de contenu, quand « vanité » dénonce un manque d'effet ou de durée.
    6: Dans la philosophie bouddhique, notamment chez Nagarjuna, absence de nature propre de tous les phénomènes, qui n'existent qu'en dépendance les uns des autres.
    7: Terme de physique et de médecine pour l'état d'un espace ou d'un organe vide, il est passé au creux des discours et des existences, laissant à « vacance » la place inoccupée.
  childExample: Il a parlé une heure pour ne rien dire, quelle vacuité !
  example: L'éclat des formules cache mal la vacuité de ce discours sans une idée.
  plainEtymology: Vient d'un mot latin qui veut dire « vide ».
  etymology: Du latin vacuitas, « espace vide, absence », de vacuus, « vide ».
  etymons: [{ dictId: latin, headword: vacuitas, meaning: espace vide }, { dictId: latin, headword: vacuus, meaning: vide }]
  synonyms: [vide, inanité, néant]
  family: [évacuer, vacant, vacuole]
- headword: vagabonder
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Aller ici et là sans savoir où, comme un chat qui se promène.
    2: Se déplacer sans but, d'un endroit à un autre.
    3: Errer à l'aventure, sans itinéraire ni domicile fixe.
    4: Aller au hasard des chemins, par misère ou par goût de la liberté.
    5: Courir les routes et, pour l'esprit, passer d'un objet à l'autre. Suggère plus de liberté qu'« errer », qui évoque l'égarement.
    6: Aller sans but ; les sciences cognitives le disent de l'attention qui quitte la tâche en cours pour des pensées spontanées, état associé au réseau cérébral du mode par défaut.
    7: Vivre sans domicile ni métier fut un délit en France jusqu'en 1994 ; la littérature avait entre-temps fait de cette errance une figure de la liberté.
  childExample: Mon chat aime vagabonder de jardin en jardin, sans aucun but.
  example: Il passa l'été à vagabonder sur les routes, dormant de grange en grange.
  otherSenses:
    - { minLevel: 4, text: "Passer librement d'un sujet à l'autre, en parlant de la pensée." }
  plainEtymology: Vient de « vagabond », celui qui va de lieu en lieu.
  etymology: Dérivé de vagabond, du bas latin vagabundus, de vagari, « errer ».
  etymons: [{ dictId: latin, headword: vagabundus, meaning: errant }, { dictId: latin, headword: vagari, meaning: errer }]
  synonyms: [errer, flâner, vadrouiller]
  family: [vagabond, vagabondage, divaguer]
- headword: vaillant
  partOfSpeech: adjective
  minLevel: 3
  forms: [vaillante]
  levels:
    1: Très courageux, comme un chevalier qui ne recule pas devant le dragon.
    2: Qui montre du courage face au danger ou au travail.
    3: Qui affronte avec bravoure le combat, l'effort ou l'adversité.
    4: D'un courage actif et généreux ; le mot a une couleur chevaleresque ou affectueuse.
    5: Brave au combat, ardent à la tâche. Joint l'endurance au courage, alors qu'« intrépide » ne dit que l'absence de peur.
    6: Dans la chanson de geste, épithète du guerrier accompli, souvent couplée à « preux », qui confond sa bravoure et son mérite.
    7: Ancien participe de « valoir », il est passé du prix au courage, valeur suprême du monde féodal ; le sens premier survit dans « n'avoir pas un sou vaillant ».
  childExample: Le vaillant chevalier affronte le dragon sans reculer.
  example: Ce vaillant capitaine défendit le pont seul contre vingt.
  otherSenses:
    - { minLevel: 3, text: "En bonne santé, plein de vigueur." }
  plainEtymology: Vient du verbe « valoir » et voulait dire « qui a de la valeur ».
  etymology: Ancien participe présent de valoir, du latin valere, « être fort ».
  etymons: [{ dictId: latin, headword: valere, meaning: être fort }]
  synonyms: [courageux, brave, valeureux]
  family: [vaillance, vaillamment, valoir]
- headword: vain
  partOfSpeech: adjective
  minLevel: 4
  forms: [vaine]
  levels:
    1: Qui ne sert à rien, comme vouloir vider la mer avec un seau.
    2: Qui ne donne aucun résultat.
    3: Qui reste sans effet ou ne repose sur rien.
    4: Voué à l'échec malgré la peine qu'on y met, d'où une nuance d'amertume.
    5: Sans efficacité ou sans consistance. Se dit d'un effort qui manque son but, alors qu'une chose « inutile » peut n'en avoir aucun.
    6: Chez les moralistes classiques, qualifie ce qui n'a que l'apparence d'un bien, gloire ou plaisirs, ainsi que l'homme qui s'en enorgueillit.
    7: Vide au sens propre en latin, valeur dont témoigne encore l'ancien droit de pâture sur les terres sans récolte, l'adjectif dit le manque d'effet, de fondement ou de mérite.
  childExample: Mon effort est resté vain, le couvercle n'a pas bougé.
  example: Il serait vain d'insister, sa décision est irrévocable.
  otherSenses:
    - { minLevel: 3, text: "« En vain » signifie sans résultat, pour rien." }
    - { minLevel: 5, register: formal, text: "Fier de soi sans raison, vaniteux." }
  plainEtymology: Vient d'un mot latin qui veut dire « vide ».
  etymology: Du latin vanus, « vide, sans consistance ».
  etymons: [{ dictId: latin, headword: vanus, meaning: vide }]
  synonyms: [inutile, infructueux, stérile]
  family: [vainement, vanité, vaniteux]
- headword: vaincre
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Être le plus fort et gagner contre quelqu'un, dans un combat ou un match.
    2: Battre un ennemi ou un adversaire.
    3: Remporter la victoire sur quelqu'un, à la guerre ou dans une compétition.
    4: Venir à bout d'un adversaire au terme d'une lutte qui donne son prix au succès.
    5: Défaire un ennemi ou, au figuré, surmonter un obstacle. Plus noble que « battre », il contraint, là où « convaincre » obtient l'accord.
    6: En stratégie, selon Clausewitz, briser la capacité et la volonté de résistance de l'adversaire afin de lui imposer la sienne.
    7: Hérité du verbe latin de la victoire, il a été tourné vers l'intérieur par les morales stoïcienne et chrétienne, pour qui le plus grand succès se remporte sur soi-même.
  childExample: Le petit David a réussi à vaincre le géant Goliath.
  example: Il fallut une coalition de toute l'Europe pour vaincre Napoléon.
  otherSenses:
    - { minLevel: 3, text: "Surmonter une peur, une maladie ou une difficulté." }
  plainEtymology: Vient d'un verbe latin qui veut dire « gagner ».
  etymology: Du latin vincere, « l'emporter sur ».
  etymons: [{ dictId: latin, headword: vincere, meaning: vaincre }]
  synonyms: [battre, défaire, terrasser]
  family: [vainqueur, vaincu, invincible, convaincre]
- headword: valétudinaire
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  levels:
    1: Qui est tout le temps un peu malade et doit souvent rester au lit.
    2: Dont la santé est toujours fragile.
    3: Qui est d'une constitution maladive, sans cesse souffrant.
    4: Qui traîne une santé chancelante et règle toute sa vie sur ses maux.
    5: Habituellement mal portant. Sa faiblesse est réelle, contrairement à celle de l'« hypocondriaque », et durable, contrairement à celle du « convalescent ».
    6: Dans l'ancienne médecine, qualifie un état intermédiaire entre santé et maladie, qui relève du régime de vie plus que des remèdes.
    7: Parent paradoxal de « vaillant », cet adjectif de la santé débile vient d'un nom latin qui désignait l'état du corps, bon ou mauvais, et a penché vers le second.
  childExample: Le vieux roi valétudinaire tombe malade au moindre courant d'air.
  example: Écrivain valétudinaire, Proust ne quittait presque plus son lit.
  plainEtymology: Vient d'un mot latin qui veut dire « état de santé ».
  etymology: Du latin valetudinarius, « maladif », de valetudo, « état de santé ».
  etymons: [{ dictId: latin, headword: valetudinarius, meaning: maladif }, { dictId: latin, headword: valetudo, meaning: état de santé }]
  synonyms: [maladif, souffreteux, égrotant]
  childSynonyms: [fragile]
  family: [valide, convalescent]
- headword: vallée
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🏞️
  levels:
    1: Grand creux entre deux montagnes, où coule souvent une rivière.
    2: Long espace situé entre des collines ou des montagnes.
    3: Dépression allongée, creusée par un cours d'eau ou par un glacier.
    4: Couloir naturel entre deux versants, qui attire les routes, les cultures et les villages.
    5: Creux allongé du relief et, par extension, région qu'arrose un fleuve. Plus ample que le « vallon », plus ouverte que la « gorge ».
    6: En géomorphologie, forme d'érosion comprise entre deux versants et drainée par un talweg ; son profil est en V si elle est fluviale, en auge si elle est glaciaire.
    7: Ce dérivé a supplanté « val » pour nommer le creux entre les monts ; la Bible latine en a fait, baignée de larmes, la figure de la vie terrestre.
  childExample: La rivière coule au fond de la vallée, entre deux montagnes.
  example: Du col, on découvre toute la vallée et ses villages au bord de l'Isère.
  plainEtymology: Vient du vieux mot « val », qui a le même sens.
  etymology: Dérivé de val, du latin vallis, « vallée ».
  etymons: [{ dictId: latin, headword: vallis, meaning: vallée }]
  synonyms: [val, vallon]
  family: [val, vallon, vallonné, dévaler]
- headword: vanité
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🦚
  levels:
    1: Défaut de celui qui adore les compliments, comme le corbeau de la fable.
    2: Défaut d'une personne trop fière d'elle, qui veut être admirée.
    3: Satisfaction de soi qui s'étale et recherche les louanges.
    4: Besoin de paraître, attaché à des avantages futiles, qui livre sans défense aux flatteurs.
    5: Désir d'être admiré. Elle dépend du regard d'autrui, alors que l'« orgueil » se suffit de sa propre estime.
    6: Chez les moralistes, amour-propre tourné vers l'opinion ; La Rochefoucauld la décèle sous les vertus, et Pascal jusque chez ceux qui écrivent contre elle.
    7: Vide en latin, elle traduit dans l'Ecclésiaste le mot hébreu pour la buée ; du néant des choses, le sens est passé au travers de celui qui s'en glorifie.
  childExample: Par vanité, le corbeau veut montrer sa belle voix et lâche son fromage.
  example: Ces compliments sur sa belle mine flattaient sa vanité.
  otherSenses:
    - { minLevel: 4, register: formal, text: "Caractère de ce qui est inutile, illusoire ou sans durée." }
    - { minLevel: 4, text: "Tableau qui rappelle, par un crâne ou un sablier, que la vie est brève." }
  plainEtymology: Vient d'un mot latin qui veut dire « vide ».
  etymology: Du latin vanitas, « vaine apparence, vantardise », de vanus, « vide ».
  etymons: [{ dictId: latin, headword: vanitas, meaning: vaine apparence }, { dictId: latin, headword: vanus, meaning: vide }]
  synonyms: [prétention, fatuité, suffisance, orgueil]
  family: [vaniteux, vain, vainement]
- headword: vapeur
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: ♨️
  levels:
    1: Ce que devient l'eau très chaude quand elle s'envole de la casserole.
    2: Eau transformée en gaz par la chaleur.
    3: Gaz provenant de l'évaporation ou de l'ébullition d'un liquide, en particulier de l'eau.
    4: État gazeux de l'eau, invisible, que l'usage confond avec la buée ; sa force a mû les machines de l'industrie.
    5: Forme gazeuse d'un corps ordinairement liquide ou solide. La « buée » et le « brouillard » en sont la condensation, la « fumée » vient d'une combustion.
    6: En thermodynamique, gaz pris au-dessous de sa température critique, donc liquéfiable par simple compression ; on la dit saturante à l'équilibre avec son liquide.
    7: Exhalaison humide, elle expliquait dans l'ancienne médecine les malaises montés des entrailles au cerveau, avant de nommer, après Papin et Watt, la force motrice d'un siècle.
  childExample: Quand l'eau bout, elle se transforme en vapeur.
  example: La locomotive à vapeur devait refaire souvent le plein d'eau et de charbon.
  otherSenses:
    - { minLevel: 3, text: "Brume légère ; émanation d'un produit comme l'essence." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Bateau d'autrefois, mû par une chaudière." }
  plainEtymology: Vient d'un mot latin qui désigne ce qui monte d'un liquide chaud.
  etymology: Du latin vapor, « exhalaison, air chaud ».
  etymons: [{ dictId: latin, headword: vapor, meaning: exhalaison }]
  synonyms: [gaz, exhalaison]
  family: [évaporer, vaporiser, vaporeux, évaporation]
- headword: vaste
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Très grand, avec plein de place, comme un champ dont on ne voit pas le bout.
    2: Qui s'étend sur un très grand espace.
    3: D'une grande étendue ou de grandes dimensions.
    4: Dont l'étendue laisse le regard et le mouvement se déployer librement.
    5: Très étendu et, au figuré, de grande portée. Reste mesurable, à la différence d'« immense », et ne dit pas la commodité comme « spacieux ».
    6: De grande étendue ; Bachelard y reconnaît un mot clé de Baudelaire, par lequel l'espace du dehors devient immensité intime.
    7: Désert et ravagé en latin, comme le rappelle « dévaster », il gardait pour Saint-Évremond l'idée d'une démesure effrayante, avant de dire simplement la grande étendue.
  childExample: Le parc est si vaste qu'il faut une journée pour en faire le tour.
  example: La Russie est le plus vaste pays du monde par sa superficie.
  otherSenses:
    - { minLevel: 4, text: "De grande ampleur, en parlant d'un sujet, d'un projet ou d'un savoir." }
  plainEtymology: Vient d'un mot latin qui veut dire « désert, immense ».
  etymology: Du latin vastus, « désert, désolé », puis « démesuré ».
  etymons: [{ dictId: latin, headword: vastus, meaning: désert }]
  synonyms: [étendu, immense, spacieux, grand]
  family: [vastitude, dévaster]
