- headword: élément d'extranéité
  domain: international
  minLevel: 5
  plain: Détail qui relie une affaire à un autre pays, comme la nationalité d'un époux ou le lieu d'un accident.
  licence: Circonstance mettant une situation juridique en contact avec un ordre juridique étranger. Elle lui donne un caractère international et soulève les questions du juge et de la loi compétents.
  related: [droit international privé, facteur de rattachement]
- headword: règle de conflit
  domain: international
  minLevel: 5
  plain: Principe qui indique de quel pays il faut appliquer la loi, sans trancher lui-même l'affaire.
  licence: Norme indirecte désignant, au moyen d'un rattachement, la loi applicable à une catégorie de questions. Le juge français l'applique d'office lorsque les droits sont indisponibles.
  related: [conflit de lois, facteur de rattachement]
- headword: facteur de rattachement
  domain: international
  minLevel: 6
  plain: Indice, comme le domicile ou l'emplacement d'un bien, qui sert à choisir la loi de tel pays.
  licence: Critère par lequel la règle de conflit localise une situation dans un ordre juridique, tel que la nationalité, la résidence habituelle ou le lieu du dommage.
  related: [règle de conflit, élément d'extranéité]
- headword: conflit de juridictions
  domain: international
  minLevel: 5
  plain: Question de savoir dans quel pays un procès international entre particuliers doit avoir lieu.
  licence: Branche du droit international privé qui détermine la compétence internationale des tribunaux et l'effet des jugements étrangers. Le juge compétent n'applique pas nécessairement sa propre loi.
  contrasts: [conflit de lois]
  related: [exequatur, règlement Bruxelles I bis]
- headword: conflit mobile
  domain: international
  minLevel: 6
  plain: Difficulté à choisir la loi applicable quand une personne change de nationalité ou qu'un objet change de pays.
  licence: Succession de lois applicables à une même situation, provoquée par le déplacement de l'élément de rattachement. On la résout souvent en s'inspirant du droit transitoire interne.
  related: [conflit de lois, facteur de rattachement]
- headword: conflit de qualifications
  domain: international
  minLevel: 6
  plain: Difficulté qui naît quand deux pays ne rangent pas la même question dans la même catégorie juridique.
  licence: Divergence entre systèmes juridiques sur la catégorie dans laquelle classer une question pour désigner la loi applicable. L'arrêt Caraslanis de 1955 la tranche selon les conceptions du for.
  related: [règle de conflit, lex fori]
- headword: renvoi
  domain: international
  minLevel: 6
  plain: Situation où la loi étrangère choisie par le juge désigne à son tour la loi d'un autre pays.
  licence: Prise en compte de la règle de conflit du droit étranger désigné, lorsqu'elle donne compétence à la loi du for ou à une loi tierce. L'affaire Forgo l'a fait admettre.
  otherSenses: [{ domain: procedure, text: "Report d'une affaire à une audience ultérieure, ou transmission de celle-ci à une autre juridiction, notamment après cassation." }]
  related: [règle de conflit, conflit de lois]
- headword: statut personnel
  domain: international
  minLevel: 6
  plain: Ensemble des questions touchant l'identité et la famille de quelqu'un, souvent réglées par la loi de son pays.
  licence: Catégorie de rattachement regroupant l'état et la capacité des individus. La tradition française la soumet à la loi nationale, que concurrence désormais celle de la résidence habituelle.
  articles: [civ 3]
  related: [règle de conflit, nationalité]
- headword: loi d'autonomie
  domain: international
  minLevel: 6
  plain: Droit du pays que les signataires d'un contrat international ont choisi pour le régir.
  licence: Droit désigné par la volonté des parties pour régir leur contrat international. Il peut n'avoir aucun lien avec l'opération, sous réserve notamment des dispositions de police.
  related: [règlement Rome I, autonomie de la volonté]
- headword: prestation caractéristique
  domain: international
  minLevel: 6
  plain: Obligation qui donne son nom à un contrat, comme livrer dans une vente, et aide à choisir la loi applicable.
  licence: Obligation qui distingue un type de contrat, en général celle pour laquelle le prix est dû. Faute de choix, la résidence habituelle de son débiteur désigne en principe la loi applicable.
  related: [règlement Rome I]
- headword: clause d'exception
  domain: international
  minLevel: 7
  plain: Possibilité pour le juge de préférer la loi d'un pays beaucoup plus proche de l'affaire que celle normalement prévue.
  licence: Correctif permettant d'écarter la loi normalement désignée lorsque la situation présente des liens manifestement plus étroits avec un autre pays. Il exprime le principe de proximité.
  related: [règle de conflit]
- headword: for
  domain: international
  minLevel: 5
  plain: Tribunal devant lequel une affaire internationale est portée, ou pays de ce tribunal.
  licence: Juridiction saisie d'un litige et, par extension, ordre juridique auquel elle appartient. Le mot vient du latin forum, la place où l'on rendait la justice.
  related: [lex fori]
- headword: effet atténué de l'ordre public
  domain: international
  minLevel: 6
  plain: Tolérance plus grande du juge français envers une situation déjà créée à l'étranger, qu'il refuserait de créer lui-même.
  licence: Moindre réaction des valeurs du for lorsqu'il s'agit de laisser jouer un droit acquis sans fraude à l'étranger. L'arrêt Rivière de 1953 en a donné la formule.
  related: [ordre public international]
- headword: privilège de juridiction
  domain: international
  minLevel: 6
  plain: Possibilité de porter une affaire devant un tribunal français simplement parce que l'une des parties est française.
  licence: Chef de compétence des tribunaux français fondé sur la seule nationalité française d'une partie. Subsidiaire, il n'exclut plus le juge étranger depuis l'arrêt Prieur de 2006.
  articles: [civ 14, civ 15]
  related: [conflit de juridictions]
- headword: forum shopping
  domain: international
  minLevel: 6
  plain: Fait de choisir, pour son procès, le pays dont les tribunaux seront les plus avantageux.
  licence: Stratégie du plaideur qui exploite la pluralité des juges compétents pour saisir celui dont il attend la solution la plus favorable. Elle n'est sanctionnée qu'en cas de fraude ou d'abus.
  contrasts: [forum non conveniens]
  related: [conflit de juridictions]
- headword: forum non conveniens
  kind: latin
  domain: international
  minLevel: 6
  plain: Pouvoir de certains juges étrangers de refuser une affaire qui serait mieux jugée dans un autre pays.
  licence: Doctrine de common law permettant au juge compétent de se dessaisir au profit d'un tribunal étranger plus approprié. L'arrêt Owusu de 2005 l'a exclue du système de Bruxelles.
  contrasts: [forum shopping]
  related: [conflit de juridictions]
- headword: résidence habituelle
  domain: international
  minLevel: 5
  plain: Endroit où une personne vit vraiment de façon stable et où se trouve le centre de sa vie.
  licence: Lieu où une personne a fixé de manière stable le centre de ses intérêts. Cette notion de fait est le rattachement privilégié des règlements européens et des conventions de La Haye.
  related: [facteur de rattachement, domicile]
- headword: lex fori
  kind: latin
  domain: international
  minLevel: 5
  plain: Droit du pays où se trouve le tribunal qui juge une affaire internationale.
  licence: Loi du juge saisi. Elle régit la procédure et la qualification, et s'applique à titre subsidiaire lorsque le droit étranger est évincé ou impossible à établir.
  related: [for, lex causae]
- headword: lex causae
  kind: latin
  domain: international
  minLevel: 6
  plain: Droit, français ou étranger, finalement retenu pour trancher le fond d'une affaire internationale.
  licence: Loi applicable au fond du litige en vertu de la règle de conflit. Lorsqu'elle est étrangère, le juge français qui la déclare applicable doit en rechercher la teneur.
  related: [lex fori, règle de conflit]
- headword: lex rei sitae
  kind: latin
  domain: international
  minLevel: 5
  plain: Droit du pays où se trouve un bien, par exemple une maison de vacances.
  licence: Loi du lieu de situation de la chose. Elle gouverne les droits réels portant sur les immeubles comme sur les meubles corporels considérés isolément.
  articles: [civ 3]
  contrasts: [lex loci delicti]
  related: [règle de conflit]
- headword: lex loci delicti
  kind: latin
  domain: international
  minLevel: 5
  plain: Droit du pays où s'est produit un accident ou un autre fait ayant causé un dommage.
  licence: Loi du lieu du fait dommageable, appliquée à la responsabilité extracontractuelle par l'arrêt Lautour de 1948. Le règlement Rome II privilégie le lieu où le dommage survient.
  contrasts: [lex rei sitae]
  related: [règlement Rome II]
- headword: lex mercatoria
  kind: latin
  domain: international
  minLevel: 6
  plain: Règles créées par les habitudes des entreprises du commerce mondial, en dehors des lois des pays.
  licence: Corps d'usages et de principes transnationaux propres au commerce international, appliqués surtout par les arbitres. Berthold Goldman y voyait un ordre juridique, thèse toujours discutée.
  related: [arbitrage]
- headword: locus regit actum
  kind: maxim
  domain: international
  minLevel: 6
  plain: Un document est bien fait s'il respecte les formalités du pays où il est signé.
  licence: Le lieu régit la forme de l'acte. La règle est en général facultative, les parties pouvant notamment suivre les formes de la loi applicable au fond.
  related: [règle de conflit, auctor regit actum]
- headword: auctor regit actum
  kind: maxim
  domain: international
  minLevel: 7
  plain: Un notaire ou un consul suit toujours les formalités de son propre pays pour rédiger un document.
  licence: L'autorité qui instrumente impose sa loi à l'acte. Un officier public applique les formes de l'État qui l'a institué, même lorsqu'il agit à l'étranger.
  related: [locus regit actum]
- headword: mobilia sequuntur personam
  kind: maxim
  domain: international
  minLevel: 7
  plain: Les biens que l'on peut déplacer sont traités comme s'ils étaient au domicile de leur propriétaire.
  licence: Les meubles suivent leur maître. L'adage justifiait de soumettre la succession mobilière à la loi du dernier domicile, avant que le droit européen n'unifie le rattachement successoral.
  contrasts: [lex rei sitae]
  related: [règle de conflit]
- headword: trust
  domain: international
  minLevel: 6
  plain: Montage anglo-saxon où l'on confie des biens à quelqu'un qui les gère au profit d'autres personnes.
  licence: Institution de common law par laquelle un constituant place des biens sous le contrôle d'une personne, dans l'intérêt de bénéficiaires ou dans un but déterminé. Ces biens forment une masse distincte.
  related: [fiducie]
- headword: légalisation
  domain: international
  minLevel: 5
  plain: Contrôle, souvent par un consulat, de la signature d'un document officiel pour l'utiliser dans un autre pays.
  licence: Formalité de droit commun, en général consulaire, attestant la signature, la qualité du signataire et le sceau d'un acte public destiné à l'étranger. Elle ne garantit pas son contenu.
  related: [apostille]
- headword: apostille
  domain: international
  minLevel: 5
  plain: Cachet unique qui suffit à faire accepter un document officiel dans de nombreux pays étrangers.
  licence: Certificat uniforme, prévu par la Convention de La Haye de 1961, par lequel l'État d'origine atteste la provenance d'un acte public. Il remplace la légalisation entre États parties.
  related: [légalisation]
- headword: certificat de coutume
  domain: international
  minLevel: 6
  plain: Document qui explique à une autorité française ce que dit la loi d'un autre pays.
  licence: Attestation de la teneur d'un droit étranger, établie par un consulat ou un juriste. Le juge en apprécie librement la valeur probante.
  related: [lex causae]
- headword: déplacement illicite d'enfant
  domain: international
  minLevel: 5
  plain: Fait, pour un parent, d'emmener son fils ou sa fille vivre à l'étranger sans l'accord nécessaire de l'autre.
  licence: Transfert d'un mineur hors de l'État de sa résidence habituelle, en violation d'un droit de garde. La Convention de La Haye de 1980 impose en principe son retour immédiat.
  related: [soustraction de mineur, résidence habituelle]
- headword: étranger
  domain: international
  minLevel: 2
  plain: Personne qui n'a pas la nationalité du pays où elle se trouve.
  licence: Personne dépourvue de la nationalité française, qu'elle en possède une autre ou n'en ait aucune. La notion ne se confond pas avec celle d'immigré, qui peut être devenu français.
  related: [nationalité, apatride, titre de séjour]
- headword: ressortissant
  domain: international
  minLevel: 4
  plain: Personne qui dépend d'un pays par sa nationalité, surtout quand elle vit ailleurs.
  licence: Personne relevant d'un État, en pratique par sa nationalité. Elle peut à ce titre recevoir à l'étranger son assistance consulaire et sa protection diplomatique.
  contrasts: [apatride]
  related: [nationalité]
- headword: apatride
  domain: international
  minLevel: 3
  plain: Personne qui n'a aucune nationalité, parce qu'aucun pays ne la reconnaît comme sienne.
  licence: Personne qu'aucun État ne tient pour son national en application de sa législation. Son statut, issu de la Convention de New York de 1954, est reconnu en France par l'OFPRA.
  contrasts: [ressortissant]
  related: [nationalité, étranger]
- headword: droit du sol
  domain: international
  minLevel: 3
  plain: Règle qui donne la nationalité d'un pays à une personne parce qu'elle y est née.
  licence: Attribution ou acquisition de la nationalité en raison du lieu de naissance. La France exige en principe, en plus, un parent né dans le pays ou cinq ans de résidence.
  articles: [civ 19-3, civ 21-7]
  synonyms: [jus soli]
  contrasts: [droit du sang]
  related: [nationalité]
- headword: droit du sang
  domain: international
  minLevel: 3
  plain: Règle qui donne à un enfant la nationalité de son père ou de sa mère.
  licence: Attribution de la nationalité par la filiation, quel que soit le lieu de naissance. Un seul parent français suffit, si le lien est établi pendant la minorité.
  articles: [civ 18, civ 20-1]
  synonyms: [jus sanguinis]
  contrasts: [droit du sol]
  related: [nationalité]
- headword: naturalisation
  domain: international
  minLevel: 3
  plain: Décision de l'État qui accorde la nationalité française à un étranger qui l'a demandée.
  licence: Octroi de la nationalité par décret, à la demande d'un étranger. Elle suppose en principe cinq ans de résidence et l'assimilation, sans jamais constituer un droit.
  articles: [civ 21-15, civ 21-17, civ 21-24]
  contrasts: [droit du sol]
  related: [nationalité]
- headword: double nationalité
  domain: international
  minLevel: 3
  plain: Fait d'être officiellement citoyen de deux pays en même temps, par exemple français et marocain.
  licence: Appartenance simultanée d'une personne à deux États. La France l'admet, mais ses autorités font en principe prévaloir la qualité de Français sur l'autre.
  related: [nationalité]
- headword: déchéance de nationalité
  domain: international
  minLevel: 4
  plain: Retrait de la qualité de Français à une personne qui l'avait acquise, après des faits très graves.
  licence: Sanction retirant par décret la qualité de Français à celui qui l'a acquise, notamment après une condamnation pour terrorisme. Elle exige l'avis conforme du Conseil d'État et ne peut rendre apatride.
  articles: [civ 25]
  related: [nationalité, apatride]
- headword: certificat de nationalité française
  acronym: CNF
  domain: international
  minLevel: 5
  plain: Document délivré par un tribunal pour prouver qu'une personne est bien citoyenne de notre pays.
  licence: Document établi par le directeur des services de greffe judiciaires, indiquant à quel titre une personne a la qualité de Français. Il fait foi jusqu'à preuve contraire.
  articles: [civ 31, civ 31-2]
  related: [nationalité]
- headword: allégeance
  domain: international
  minLevel: 6
  plain: Devoir de fidélité et d'obéissance d'une personne envers son pays ou son souverain.
  licence: Lien de fidélité et de sujétion unissant un individu à son État. D'origine féodale, la notion désigne le versant politique de la nationalité.
  related: [nationalité, nemo potest exuere patriam]
- headword: nemo potest exuere patriam
  kind: maxim
  domain: international
  minLevel: 7
  plain: Selon une ancienne règle, on restait toute sa vie le sujet du pays où l'on était né.
  licence: Nul ne peut se dépouiller de son pays. Cette doctrine de l'allégeance perpétuelle, longtemps suivie en Angleterre, a reculé devant le droit de changer de nationalité.
  related: [allégeance, nationalité]
- headword: passeport
  domain: international
  minLevel: 1
  plain: Petit livret avec une photo, qui prouve qui l'on est quand on voyage dans un autre pays.
  licence: Titre de voyage délivré par un État à son national, dont il certifie l'identité. En France, il vaut dix ans pour un majeur et cinq pour un mineur.
  contrasts: [visa]
  related: [nationalité]
- headword: visa
  domain: international
  minLevel: 2
  plain: Autorisation qu'un pays donne à un voyageur étranger, avant son départ, pour qu'il puisse venir.
  licence: Autorisation, délivrée en général par un consulat, permettant à un étranger de se présenter à la frontière pour un court ou un long séjour. Elle ne garantit pas l'entrée.
  otherSenses: [{ domain: procedure, text: "Mention, en tête d'une décision, des textes ou des principes sur lesquels elle se fonde." }]
  contrasts: [passeport]
  related: [titre de séjour, espace Schengen]
- headword: titre de séjour
  domain: international
  minLevel: 3
  plain: Document qui autorise un étranger à vivre en France pendant une certaine durée.
  licence: Document administratif autorisant un étranger à résider en France. Il est en principe exigé, au-delà de trois mois, des majeurs ressortissants de pays tiers à l'Union.
  related: [carte de résident, visa]
- headword: carte de résident
  domain: international
  minLevel: 4
  plain: Document qui permet à un étranger de vivre et de travailler en France pendant dix ans.
  licence: Titre de séjour valable dix ans et en principe renouvelable, autorisant toute activité professionnelle. Il est notamment délivré aux réfugiés et à des étrangers durablement installés.
  related: [titre de séjour]
- headword: regroupement familial
  domain: international
  minLevel: 4
  plain: Procédure qui permet à un étranger installé en France de faire venir son époux et ses enfants.
  licence: Procédure permettant à un étranger en séjour régulier d'être rejoint par son conjoint et ses enfants mineurs, sous conditions de ressources et de logement.
  related: [droit au respect de la vie familiale, titre de séjour]
- headword: séjour irrégulier
  domain: international
  minLevel: 4
  plain: Situation d'un étranger qui vit en France sans les papiers qui l'y autorisent.
  licence: Présence d'un étranger sur le territoire sans visa ni titre valable, lorsqu'ils sont requis. Elle expose à l'éloignement, mais n'est plus en elle-même un délit depuis la loi du 31 décembre 2012.
  related: [obligation de quitter le territoire français, admission exceptionnelle au séjour]
- headword: admission exceptionnelle au séjour
  domain: international
  minLevel: 6
  plain: Décision du préfet de donner des papiers, au cas par cas, à un étranger qui n'en a pas.
  licence: Régularisation d'un étranger pour des considérations humanitaires ou des motifs particuliers, au titre de la vie familiale ou du travail. Le préfet dispose d'un large pouvoir d'appréciation.
  related: [séjour irrégulier, titre de séjour]
- headword: obligation de quitter le territoire français
  acronym: OQTF
  domain: international
  minLevel: 4
  plain: Ordre donné par le préfet à un étranger sans droit au séjour de partir du pays.
  licence: Décision préfectorale d'éloignement visant principalement l'étranger dépourvu de droit au séjour, avec ou sans délai de départ volontaire. Le recours devant le tribunal administratif en suspend en principe l'exécution forcée.
  contrasts: [interdiction du territoire français, extradition]
  related: [séjour irrégulier, rétention administrative]
- headword: rétention administrative
  domain: international
  minLevel: 4
  plain: Enfermement d'un étranger dans un centre qui n'est pas une prison, le temps d'organiser son renvoi.
  licence: Privation de liberté d'un étranger, dans des locaux non pénitentiaires, en vue de son éloignement. Décidée par le préfet, elle ne peut être prolongée que par le juge judiciaire.
  contrasts: [zone d'attente, assignation à résidence]
  related: [obligation de quitter le territoire français]
- headword: assignation à résidence
  domain: international
  minLevel: 4
  plain: Obligation de rester dans un lieu fixé et de se présenter régulièrement à la police.
  licence: Mesure restrictive de liberté astreignant une personne à demeurer dans un périmètre déterminé. Elle vise notamment l'étranger en attente d'éloignement et se rencontre aussi sous l'état d'urgence.
  contrasts: [rétention administrative]
  related: [obligation de quitter le territoire français, état d'urgence]
- headword: zone d'attente
  domain: international
  minLevel: 5
  plain: Lieu, dans un aéroport ou un port, où l'on garde un étranger qui n'est pas autorisé à entrer.
  licence: Espace frontalier où est maintenu l'étranger non admis sur le territoire ou qui demande l'asile à son arrivée. Au-delà de quatre jours, l'autorisation du juge judiciaire est requise.
  contrasts: [rétention administrative]
  related: [demandeur d'asile]
- headword: accord de réadmission
  domain: international
  minLevel: 6
  plain: Traité par lequel un pays promet de reprendre ses citoyens entrés ou restés sans autorisation dans un autre.
  licence: Traité organisant la reprise par un État de ses nationaux en situation irrégulière chez son partenaire, et parfois des étrangers ayant transité par son territoire.
  related: [séjour irrégulier]
- headword: demandeur d'asile
  domain: international
  minLevel: 3
  plain: Personne qui a fui son pays, a sollicité la protection d'un autre et attend la réponse.
  licence: Étranger ayant sollicité une protection internationale, tant qu'il n'a pas été définitivement statué sur son cas. Il peut en principe se maintenir sur le territoire pendant l'examen.
  related: [réfugié, droit d'asile]
- headword: non-refoulement
  domain: international
  minLevel: 5
  plain: Interdiction de renvoyer une personne vers un pays où sa vie ou sa liberté serait menacée.
  licence: Principe interdisant de renvoyer quelqu'un vers un territoire où il risque la persécution ou la torture. L'article 33 de la Convention de Genève de 1951 l'énonce pour les réfugiés.
  related: [réfugié, traitement inhumain ou dégradant]
- headword: protection subsidiaire
  domain: international
  minLevel: 5
  plain: Asile accordé, après examen de son cas, à celui qui n'est pas réfugié mais risque la mort ou la torture.
  licence: Statut accordé à l'étranger qui, sans remplir les critères du réfugié, risque la peine de mort, la torture ou, s'il est civil, la violence aveugle d'un conflit armé.
  contrasts: [protection temporaire]
  related: [réfugié, droit d'asile]
- headword: protection temporaire
  domain: international
  minLevel: 5
  plain: Accueil d'urgence accordé par l'Union européenne à tout un groupe de personnes qui fuient une guerre.
  licence: Statut collectif et provisoire ouvert par le Conseil de l'Union en cas d'afflux massif de personnes déplacées. Prévu en 2001, il a été activé pour la première fois en 2022, pour l'Ukraine.
  contrasts: [protection subsidiaire]
  related: [droit d'asile]
- headword: Office français de protection des réfugiés et apatrides
  acronym: OFPRA
  domain: international
  minLevel: 4
  plain: Organisme public qui écoute les demandeurs d'asile et décide le premier s'ils peuvent l'obtenir.
  licence: Établissement public, créé en 1952, qui instruit les demandes d'asile et statue sur elles sans recevoir d'instruction. Il assure ensuite le suivi juridique et administratif des bénéficiaires.
  contrasts: [Cour nationale du droit d'asile]
  related: [réfugié, apatride]
- headword: Cour nationale du droit d'asile
  acronym: CNDA
  domain: international
  minLevel: 5
  plain: Tribunal devant lequel un étranger conteste le refus de le reconnaître comme réfugié.
  licence: Juridiction administrative spécialisée qui statue en plein contentieux sur les recours contre les décisions de l'OFPRA en matière de protection. Elle relève du Conseil d'État en cassation.
  contrasts: [Office français de protection des réfugiés et apatrides]
  related: [droit d'asile, réfugié]
- headword: certificat successoral européen
  domain: family
  minLevel: 6
  plain: Document qui permet de prouver dans un autre pays de l'Union que l'on est bien héritier.
  licence: Document uniforme établissant, sans autre formalité dans les États membres participants, la qualité d'héritier, de légataire ou d'administrateur. Facultatif, il est délivré en France par un notaire.
  articles: [cpc 1381-1]
  related: [héritier, acte de notoriété]
